/**
 * Returns the closed contours, holes included, of a 4-connected set of `pixels` (indices into `pixelMap`).
 * Each point lies where red crosses `level`, so the contours are smooth at a finer scale than the pixel grid.
 */
export function traceContours({ width, data }, pixels, level) {
    const steps = [1, width, -1, -width];
    const members = new Set(pixels);
    const tracedSides = new Set();
    const contours = [];

    function getCrossing(pixel, side) {
        const inside = data[4 * pixel];
        const outside = data[4 * (pixel + steps[side])];
        const distance = outside < level ? (inside - level) / (inside - outside) : 0.5;
        return {
            x: (pixel % width) + 0.5 + (side & 1 ? 0 : distance * (1 - side)),
            y: Math.floor(pixel / width) + 0.5 + (side & 1 ? distance * (2 - side) : 0),
        };
    }

    // Walks clockwise along the pixel sides that face out of the set.
    function traceContour(startPixel, startSide) {
        const points = [];
        let pixel = startPixel;
        let side = startSide;
        do {
            tracedSides.add(4 * pixel + side);
            points.push(getCrossing(pixel, side));
            const ahead = pixel + steps[(side + 1) & 3];
            if (!members.has(ahead)) {
                side = (side + 1) & 3;
            } else if (members.has(ahead + steps[side])) {
                pixel = ahead + steps[side];
                side = (side + 3) & 3;
            } else {
                pixel = ahead;
            }
        } while (pixel !== startPixel || side !== startSide);
        return points;
    }

    // Every contour has a side that faces east, which is side 0.
    pixels.forEach((pixel) => {
        if (!members.has(pixel + 1) && !tracedSides.has(4 * pixel)) {
            contours.push(traceContour(pixel, 0));
        }
    });
    return contours;
}
