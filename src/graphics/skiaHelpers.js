/** Returns the RGBA bytes of `rect`, premultiplied by default. `source` is an SkCanvas or an SkImage. */
export function readRgba(skia, source, { x, y, width, height }, alphaType = skia.AlphaType.Premul) {
    return source.readPixels(x, y, { width, height, colorType: skia.ColorType.RGBA_8888, alphaType });
}

/** Copies the result of `readRgba` into an SkImage that the caller disposes of. */
export function createRgbaImage(skia, bytes, { width, height, alphaType = skia.AlphaType.Premul }) {
    const { Skia, ColorType } = skia;
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImage({ width, height, colorType: ColorType.RGBA_8888, alphaType }, data, width * 4);
    data.dispose();
    return image;
}

/** Resamples `image` without blending its pixels, into an SkImage that the caller disposes of. */
export function resizeImage({ Skia, FilterMode, MipmapMode }, image, { width, height }) {
    const surface = Skia.Surface.Make(width, height);
    const source = { x: 0, y: 0, width: image.width(), height: image.height() };
    const destination = { x: 0, y: 0, width, height };
    surface.getCanvas().drawImageRectOptions(image, source, destination, FilterMode.Nearest, MipmapMode.None);
    const resizedImage = surface.makeImageSnapshot();
    surface.dispose();
    return resizedImage;
}

/** A shader that reads the pixels of `image` unfiltered. The caller disposes of it. */
export function createPixelShader({ TileMode, FilterMode, MipmapMode }, image, tileMode = TileMode.Clamp) {
    return image.makeShaderOptions(tileMode, tileMode, FilterMode.Nearest, MipmapMode.None);
}

/** Records `draw(canvas)` into an SkPicture that the caller disposes of. */
export function recordPicture(skia, draw) {
    const recorder = skia.Skia.PictureRecorder();
    draw(recorder.beginRecording());
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}

export function drawFilteredImage(skia, canvas, image, { x, y }) {
    canvas.drawImageOptions(image, x, y, skia.FilterMode.Linear, skia.MipmapMode.Linear);
}
