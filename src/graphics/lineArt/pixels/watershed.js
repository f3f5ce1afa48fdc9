import { getImageSize } from './renderer';

/** Each pass triples the distance followed: 81 pixels in all, which still fits the signed byte of a pointer. */
const JUMP_PASS_COUNT = 4;
/** More blur gives fewer basins, and so less work in JavaScript, but rounds their corners. */
const RELIEF_SIGMA = 0.95;

// The relief has 16 bits, split over red and green, because 8 bits leave plateaus that shatter into basins.
const RELIEF_SHADER = `
uniform shader edges;

// Edge heights below this are flat ground, where a shallow dimple per cell gives few, large basins.
const float RELIEF_FLOOR = 0.085;
const float CELL_SIZE = 40.0;

half4 main(float2 position) {
    float height = edges.eval(position + float2(0.7, 0.7)).r;
    height += edges.eval(position + float2(0.7, -0.7)).r;
    height += edges.eval(position + float2(-0.7, 0.7)).r;
    height += edges.eval(position + float2(-0.7, -0.7)).r;
    float2 dimple = abs(mod(floor(position), CELL_SIZE) - 0.5 * CELL_SIZE);
    float relief = floor(max(0.25 * height, RELIEF_FLOOR) * 64000.0 + 4.0 * (dimple.x + dimple.y));
    return half4(floor(relief / 256.0) / 255.0, mod(relief, 256.0) / 255.0, 0.0, 1.0);
}`;

// A pointer is the offset from a pixel to another one further down the relief.
const POINTER_FUNCTIONS = `
float2 decodeBytes(float4 pixel) { return floor(pixel.rg * 255.0 + 0.5); }
float2 decodePointer(float4 pixel) { return decodeBytes(pixel) - 128.0; }
half4 encodePointer(float2 offset) { return half4((offset + 128.0) / 255.0, 0.0, 1.0); }`;

const DESCENT_SHADER = `
uniform shader relief;
uniform float2 size;
${POINTER_FUNCTIONS}

half4 main(float2 position) {
    float3 lowest = float3(position, 1e6);
    for (int row = -1; row <= 1; row++) {
        for (int column = -1; column <= 1; column++) {
            float2 neighbor = clamp(position + float2(column, row), float2(0.5), size - 0.5);
            float height = dot(decodeBytes(relief.eval(neighbor)), float2(256.0, 1.0));
            lowest = height < lowest.z ? float3(neighbor, height) : lowest;
        }
    }
    return encodePointer(lowest.xy - position);
}`;

const JUMP_SHADER = `
uniform shader pointers;
${POINTER_FUNCTIONS}

half4 main(float2 position) {
    float2 offset = decodePointer(pointers.eval(position));
    offset += decodePointer(pointers.eval(position + offset));
    offset += decodePointer(pointers.eval(position + offset));
    return encodePointer(offset);
}`;

const CORNER_SHADER = `
uniform shader pointers;
uniform float2 size;
${POINTER_FUNCTIONS}

float2 getBasin(float2 pixel) {
    float2 nearest = clamp(pixel, float2(0.0), size);
    return pixel != nearest ? float2(-1.0) : floor(pixel) + decodePointer(pointers.eval(pixel * (size + 1.0) / size));
}

half4 main(float2 position) {
    float2 northWest = getBasin(position - 1.0);
    float2 northEast = getBasin(position - float2(0.0, 1.0));
    float2 southWest = getBasin(position - float2(1.0, 0.0));
    float2 southEast = getBasin(position);
    float4 bits = float4(northEast != southEast, southWest != southEast, northWest != southWest, northWest != northEast);
    return half4(encodePointer(southEast - floor(position)).rg, dot(bits, float4(1.0, 2.0, 4.0, 8.0)) / 255.0, 1.0);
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
