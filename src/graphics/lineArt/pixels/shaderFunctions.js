export const GET_LUMA = `
float getLuma(float3 color) {
    return dot(color, float3(0.299, 0.587, 0.114));
}`;

/** Reads a pixel of the flow field: the unit vector across the local edge, and how well its neighbors agree (0-1). */
export const DECODE_FLOW = `
float2 getNormal(float4 flow) {
    float2 doubled = normalize(flow.rg - 128.0 / 255.0 + 0.0005);
    float2 halved = sqrt(max(0.5 + float2(0.5, -0.5) * doubled.x, 0.0));
    return float2(halved.x, doubled.y < 0.0 ? -halved.y : halved.y);
}

float getCoherence(float4 flow) {
    return min(1.0, 2.0 * length(flow.rg - 128.0 / 255.0) / (flow.b + 0.004));
}`;

/** Writes a pixel of a line map. `profile` is three values across the line, `tapDistance` apart along `normal`. */
export const ENCODE_LINE = `
half4 encodeLine(float salience, float2 normal, float3 profile, float tapDistance) {
    // The vertex of the parabola through the three values.
    float crestOffset = 0.5 * tapDistance * (profile.z - profile.x) / max(2.0 * profile.y - profile.x - profile.z, 0.002);
    return half4(salience / (1.0 + salience), atan(normal.y, normal.x) / 3.14159 + 0.5, 0.5 + crestOffset / 4.0, 1.0);
}`;
