import { createRange, findBest, getMedian } from '../../../../utilities/math/series';
import { createEllipse, getMiddlePoint, movePoint, reverseCurve } from '../../../drawing/shapes';
import { createPart, CURVE_SPACING, setMargin } from '../../anatomy/parts';
import { compareMaterials } from '../../materials';

// The middle of a collar lies at a distance and a bearing from the eyes. Bearings and tilts are in radians.
const DISTANCES = createRange(42, 115, 3.5);
const BEARINGS = createRange(-0.6, 0.6, 0.3);
const TILTS = createRange(-0.6, 0.6, 0.3);
/** In steps of DISTANCES. */
const WIDTHS = [2, 3, 4];
const CURVATURE = 0.006;
const PROBES = [-21, -7, 7, 21];
/** From its middle, a collar goes out of sight within this length. */
const MAX_HALF_LENGTH = 64;
const MIN_SCORE = 0.27;

/** Returns the points of an arc across the neck, at `offsets` from its middle. */
function createArc({ bearing, tilt, distance }, offsets, drop = 0) {
    const [sine, cosine] = [Math.sin(bearing + tilt), Math.cos(bearing + tilt)];
    const middle = { x: distance * Math.sin(bearing), y: distance * Math.cos(bearing) };
    return offsets.map((offset) => {
        const depth = drop - CURVATURE * offset * offset;
        return movePoint(middle, cosine * offset + sine * depth, cosine * depth - sine * offset);
    });
}

function listBands(bearing, tilt, { rateCurve, isOnSubject }) {
    const supports = DISTANCES.map((distance) => {
        const arc = createArc({ bearing, tilt, distance }, PROBES);
        return isOnSubject(arc[1]) && isOnSubject(arc[2]) ? rateCurve(arc) : 0;
    });
    return DISTANCES.flatMap((distance, index) =>
        WIDTHS.filter((stepCount) => supports[index] + supports[index + stepCount] > 2 * MIN_SCORE).map(
            (stepCount) => ({
                bearing,
                tilt,
                distance,
                width: (DISTANCES[index + stepCount] - distance) * Math.cos(tilt),
                support: (supports[index] + supports[index + stepCount]) / 2 - 0.12 * Math.abs(tilt),
            }),
        ),
    );
}

/**
 * Returns the parts of a collar and its tag, or none. A collar is a band across the neck whose color differs from the
 * fur on both sides. The origin lies between the eyes.
 */
export function findCollar({ turn, isHidden, getColor }, edges) {
    const isVisible = (point) => edges.isOnSubject(point) && edges.isInPicture(point) && !isHidden(point);
    /** Returns the offset at which one end of a band leaves the neck or, failing that, is behind the head. */
    function findEnd(band, side) {
        const offsets = createRange(0, MAX_HALF_LENGTH, 2 * CURVE_SPACING);
        const findOffset = (isBeyond) =>
            offsets.find((offset) =>
                [0, band.width].every((drop) => isBeyond(createArc(band, [side * offset], drop)[0])),
            );
        return findOffset((point) => !edges.isOnSubject(point)) ?? findOffset(isHidden);
    }

    function rateBand(band) {
        const [above, middle, below] = [-5, band.width / 2, band.width + 5].map((drop) =>
            createArc(band, PROBES, drop),
        );
        const [start, end] = [-findEnd(band, -1), findEnd(band, 1)];
        const centerLine =
            start && end ? createArc(band, createRange(start, end, 4 * CURVE_SPACING), band.width / 4) : [];
        if (centerLine.filter(isVisible).length <= 0.72 * centerLine.length) {
            return 0;
        }
        const contrasts = middle.map((point, index) => {
            const [upper, own, lower] = [above[index], point, below[index]].map(getColor);
            return Math.min(compareMaterials(own, upper), compareMaterials(own, lower));
        });
        return (band.support - 0.1 * Math.abs(band.bearing + 0.7 * turn)) * Math.min(1.3, 0.2 + getMedian(contrasts));
    }

    const bands = BEARINGS.flatMap((bearing) => TILTS.flatMap((tilt) => listBands(bearing - 0.7 * turn, tilt, edges)));
    const { item: band, score } = findBest(
        bands.sort((first, second) => second.support - first.support).slice(0, 24),
        rateBand,
    );
    if (score < MIN_SCORE) {
        return [];
    }
    const offsets = createRange(-findEnd(band, -1), findEnd(band, 1), CURVE_SPACING);
    const [upper, lower] = [0, band.width].map((drop) => setMargin(createArc(band, offsets, drop), 0));
    const tagRadius = 3 + band.width / 3;
    const { item: ring } = findBest(lower, ({ x, y }) => y - Math.abs(x - getMiddlePoint(lower).x) / 2);
    const tag = createEllipse(movePoint(ring, 0, tagRadius), tagRadius, tagRadius);
    return [
        createPart(upper, { contour: [] }),
        ...(tag.every(isVisible) ? [createPart(setMargin([...tag, tag[0]], 0))] : []),
        createPart(lower, { contour: [...upper, ...reverseCurve(lower)] }),
    ].map((part) => ({ ...part, isSoft: false }));
}
