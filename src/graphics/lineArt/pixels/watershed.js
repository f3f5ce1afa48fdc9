import { getImageSize } from './renderer';

/** Each pass triples the distance followed: 81 pixels in all, which still fits the signed byte of a pointer. */
const JUMP_PASS_COUNT = 4;
/** More blur gives fewer basins, and so less work in JavaScript, but rounds their corners. */
const RELIEF_SIGMA = 0.6;

// The relief has 16 bits, split over red and green, because 8 bits leave plateaus that shatter into basins.
const RELIEF_SHADER = `
uniform shader edges;

// Edge heights below this are flat ground, where a shallow minimum per cell gives few, large basins.
const float RELIEF_FLOOR = 0.085;
const float CELL_SIZE = 40.0;

half4 main(float2 position) {
    float height = edges.eval(position + float2(0.7, 0.7)).r;
    height += edges.eval(position + float2(0.7, -0.7)).r;
    height += edges.eval(position + float2(-0.7, 0.7)).r;
    height += edges.eval(position + float2(-0.7, -0.7)).r;
    float2 cellOffset = abs(mod(floor(position), CELL_SIZE) - 0.5 * CELL_SIZE);
    float relief = floor(max(0.25 * height, RELIEF_FLOOR) * 64000.0 + 4.0 * (cellOffset.x + cellOffset.y));
    return half4(floor(relief / 256.0) / 255.0, mod(relief, 256.0) / 255.0, 0.0, 1.0);
}`;

// A pointer is the offset from a pixel to another one further down the relief, plus 128, in red and green.

// A neighbor's key is its height followed by its row and column (0-2) as two base-4 digits. The loop over the
// neighbors is unrolled here, because Skia's CPU backend runs it almost twice as fast that way.
const formatNeighborStep = (row, column) => `
    bytes = floor(relief.eval(position + float2(${column - 1}, ${row - 1})).rg * 255.0 + 0.5);
    lowestKey = min(lowestKey, dot(bytes, float2(4096.0, 16.0)) + ${4 * row + column}.0);`;
const NEIGHBOR_STEPS = [0, 1, 2].flatMap((row) => [0, 1, 2].map((column) => formatNeighborStep(row, column)));

const DESCENT_SHADER = `
uniform shader relief;
uniform float2 size;

half4 main(float2 position) {
    float2 bytes;
    float lowestKey = 1e9;
    ${NEIGHBOR_STEPS.join('')}
    float2 lowest = position + mod(floor(lowestKey / float2(1.0, 4.0)), 4.0) - 1.0;
    return half4((clamp(lowest, float2(0.5), size - 0.5) - position + 128.0) / 255.0, 0.0, 1.0);
}`;

const JUMP_SHADER = `
uniform shader pointers;

half4 main(float2 position) {
    float2 target = position + floor(pointers.eval(position).rg * 255.0 - 127.5);
    target += floor(pointers.eval(target).rg * 255.0 - 127.5);
    return half4(pointers.eval(target).rg + (target - position) / 255.0, 0.0, 1.0);
}`;

const CORNER_SHADER = `
uniform shader pointers;
uniform float2 size;

half4 main(float2 position) {
    // The input is stretched to the size of the result, which is one pixel larger.
    float2 pixelSize = 1.0 + 1.0 / size;
    float4 around = float4(position - 1.0, position) * pixelSize.xyxy;
    float4 north = float4(pointers.eval(around.xy).rg, pointers.eval(around.zy).rg);
    float4 south = float4(pointers.eval(around.xw).rg, pointers.eval(around.zw).rg);

    // Two pixels of one basin have pointers that differ by exactly the step between them.
    float4 vertical = abs(255.0 * (north - south) - float4(0.0, 1.0, 0.0, 1.0));
    float4 horizontal = abs(255.0 * float4(north.xy - north.zw, south.xy - south.zw) - float4(1.0, 0.0, 1.0, 0.0));
    float4 mismatch = float4(vertical.zx + vertical.wy, horizontal.zx + horizontal.wy).xzyw;
    float4 bits = step(0.5, mismatch) * float4(step(position, size), step(1.0, position));
    return half4(south.zw, dot(bits, float4(1.0, 2.0, 4.0, 8.0)) / 255.0, 1.0);
}`;

/**
 * Splits the image into basins of edge height. Returns a pixel map of the pixel corners, one larger than `edges` each
 * way. Red and green point from the pixel south-east of the corner to the lowest pixel of its basin. Blue has one bit
 * per boundary that leaves the corner: east, south, west, north.
 */
export function findBasins(renderer, edges) {
    const { width, height } = getImageSize(edges);
    const uniforms = [width, height];
    const heights = renderer.blurImage(edges, RELIEF_SIGMA);
    const relief = renderer.runShader(RELIEF_SHADER, [heights], { isInterpolated: true });
    let pointers = renderer.runShader(DESCENT_SHADER, [relief], { uniforms });
    for (let passIndex = 0; passIndex < JUMP_PASS_COUNT; passIndex += 1) {
        pointers = renderer.runShader(JUMP_SHADER, [pointers]);
    }
    const size = { width: width + 1, height: height + 1 };
    return renderer.readPixelMap(renderer.runShader(CORNER_SHADER, [pointers], { uniforms, size }));
}
