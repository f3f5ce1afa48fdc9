/** In page pixels. The frame runs along the edge of the page, so only the inner half of its stroke shows. */
const FRAME_STROKE_WIDTH = 28;

/** Returns a photo's `lineArt` with the frame against which the outlines that leave the picture close. */
export function addFrame(lineArt) {
    const frame = { path: `M0 0H${lineArt.width}V${lineArt.height}H0Z`, width: FRAME_STROKE_WIDTH };
    return { ...lineArt, strokes: [frame, ...lineArt.strokes] };
}
