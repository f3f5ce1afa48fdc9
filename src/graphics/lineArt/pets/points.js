export const getLastPoint = (points) => points[points.length - 1];
