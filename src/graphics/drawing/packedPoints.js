// The compact form of a polyline in bundled assets: integer steps from point to point, as "dx dy dx dy ...".

const STEPS_PER_UNIT = 4;

export function packPoints(points) {
    const values = points.flatMap(({ x, y }) => [Math.round(x * STEPS_PER_UNIT), Math.round(y * STEPS_PER_UNIT)]);
    return values.map((value, index) => value - (values[index - 2] ?? 0)).join(' ');
}

export function unpackPoints(packedPoints) {
    const steps = packedPoints.split(' ');
    const points = [];
    let [x, y] = [0, 0];
    for (let index = 0; index < steps.length; index += 2) {
        x += Number(steps[index]) / STEPS_PER_UNIT;
        y += Number(steps[index + 1]) / STEPS_PER_UNIT;
        points.push({ x, y });
    }
    return points;
}
