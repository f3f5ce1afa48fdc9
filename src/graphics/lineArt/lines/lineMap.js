// A line map is the pixel map of (salience, angle, crestOffset) that encodeLine writes. These tables decode its bytes.

const mapBytes = (decodeByte) => Array.from({ length: 256 }, (_, byte) => decodeByte(byte));

/** How much a line stands out from the grain beside it: about 0.3 for a faint line and 1 for a strong one. */
export const SALIENCES = mapBytes((byte) => byte / (256 - byte));
/** The unit vector across the line. */
export const NORMAL_X = mapBytes((byte) => Math.sin((byte / 255) * Math.PI));
export const NORMAL_Y = mapBytes((byte) => -Math.cos((byte / 255) * Math.PI));
/** The distance along the normal from the pixel's center to the middle of the line, limited to 2 pixels. */
export const CREST_OFFSETS = mapBytes((byte) => (byte - 127.5) / 63.75);
