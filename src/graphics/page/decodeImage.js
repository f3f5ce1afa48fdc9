/** Returns an SkImage that the caller disposes of. */
export function decodeImage({ Skia }, bytes) {
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!image) {
        throw new Error(`Skia cannot decode an image from bytes of length ${bytes.length}`);
    }
    return image;
}
