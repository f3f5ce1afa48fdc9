import { encodeDataUri } from '../page/encodeDataUri';

export const PREVIEW_LONG_EDGE = 1400;

/** Returns the `{ uri, width, height }` of an opaque SkImage, and disposes of it. */
export function encodePreview(skia, image) {
    const preview = { uri: encodeDataUri(skia, image), width: image.width(), height: image.height() };
    image.dispose();
    return preview;
}
