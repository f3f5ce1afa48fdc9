export const getLastPoint = (points) => points[points.length - 1];

/** Returns the point of a closed `contour` at `index`, which can be negative. */
export const getCyclicPoint = (contour, index) => contour[((index % contour.length) + contour.length) % contour.length];
