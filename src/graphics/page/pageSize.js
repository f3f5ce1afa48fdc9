/** The long edge of the color layer and of exported images, in pixels. */
export const RASTER_LONG_EDGE = 2480;

export function getRasterSize({ width, height }, longEdge = RASTER_LONG_EDGE) {
    const scale = longEdge / Math.max(width, height);
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
