export const MAX_PHOTO_MEGAPIXELS = 250;

export function isPhotoTooLarge({ width, height }) {
    return width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000;
}
