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
