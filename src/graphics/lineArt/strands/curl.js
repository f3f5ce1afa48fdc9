/** The centers and radii of a curl's arcs, in multiples of its size, and the angle at which each starts. */
const ARCS = [
    { along: -0.8, outward: 0, radius: 1, startAngle: -0.3 },
    { along: 0.85, outward: -0.25, radius: 0.75, startAngle: 0.6 },
];
const POINT_COUNT = 11;

/** Returns two half circles at `center` that bulge toward `angle`. */
export function createCurl(center, angle, size) {
    return ARCS.map((arc) =>
        Array.from({ length: POINT_COUNT }, (_, index) => {
            const arcAngle = arc.startAngle + (Math.PI * index) / (POINT_COUNT - 1);
            const along = size * (arc.along - arc.radius * Math.cos(arcAngle));
            const outward = size * (arc.outward + arc.radius * Math.sin(arcAngle));
            return {
                x: center.x + outward * Math.cos(angle) - along * Math.sin(angle),
                y: center.y + outward * Math.sin(angle) + along * Math.cos(angle),
            };
        }),
    );
}
