/** Edges are bucketed into horizontal bands of this height, in drawing units. */
const BAND_HEIGHT = 32;

const getBandIndex = (y) => Math.floor(y / BAND_HEIGHT);

/** The Cohen-Sutherland outcode: one bit for each side of `bounds` that the point lies beyond. */
function getOutcode({ x, y }, { left, top, right, bottom }) {
    return (x < left - 1 ? 1 : 0) | (x > right + 1 ? 2 : 0) | (y < top - 1 ? 4 : 0) | (y > bottom + 1 ? 8 : 0);
}

/** Drops each point that lies in the same outer zone of `bounds` as both of its neighbors. */
function dropDistantPoints(points, bounds) {
    const keptPoints = [];
    let previousOutcode = 0;
    let outcode = getOutcode(points[0], bounds);
    for (let index = 0; index < points.length; index += 1) {
        const nextOutcode = index + 1 < points.length ? getOutcode(points[index + 1], bounds) : 0;
        if (outcode === 0 || outcode !== previousOutcode || outcode !== nextOutcode) {
            keptPoints.push(points[index]);
        }
        previousOutcode = outcode;
        outcode = nextOutcode;
    }
    return keptPoints;
}

/** A spatial index over the edges of even-odd `contours`, for many point and rectangle queries. */
export function indexRegion(contours) {
    const bands = new Map();
    for (const points of contours) {
        points.forEach((start, index) => {
            const end = points[(index + 1) % points.length];
            const edge = { start, end, left: Math.min(start.x, end.x), right: Math.max(start.x, end.x) };
            const lastBandIndex = getBandIndex(Math.max(start.y, end.y));
            for (let bandIndex = getBandIndex(Math.min(start.y, end.y)); bandIndex <= lastBandIndex; bandIndex += 1) {
                if (!bands.has(bandIndex)) {
                    bands.set(bandIndex, []);
                }
                bands.get(bandIndex).push(edge);
            }
        });
    }

    return {
        containsPoint({ x, y }) {
            let isInside = false;
            for (const { start, end } of bands.get(getBandIndex(y)) ?? []) {
                if (
                    start.y > y !== end.y > y &&
                    x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)
                ) {
                    isInside = !isInside;
                }
            }
            return isInside;
        },

        /** False only if the rectangle lies wholly inside or wholly outside the region. */
        isNearBoundary({ left, top, right, bottom }) {
            const isInRect = (edge) =>
                edge.left <= right &&
                edge.right >= left &&
                (edge.start.y >= top || edge.end.y >= top) &&
                (edge.start.y <= bottom || edge.end.y <= bottom);
            for (let bandIndex = getBandIndex(top); bandIndex <= getBandIndex(bottom); bandIndex += 1) {
                if (bands.get(bandIndex)?.some(isInRect)) {
                    return true;
                }
            }
            return false;
        },

        /** Returns contours with fewer points that describe the same region inside `bounds`. */
        simplifyOutside: (bounds) =>
            contours.map((points) => dropDistantPoints(points, bounds)).filter((points) => points.length > 2),
    };
}
