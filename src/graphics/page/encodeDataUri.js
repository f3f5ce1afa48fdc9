const JPEG_QUALITY = 90;

/** Encodes an opaque SkImage as a JPEG data URI. */
export function encodeDataUri({ ImageFormat }, image) {
    return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`;
}
