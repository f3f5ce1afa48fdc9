/** Returns the premultiplied RGBA bytes of `rect`. `source` is an SkCanvas or an SkImage. */
export function readRgba(skia, source, { x, y, width, height }) {
    return source.readPixels(x, y, {
        width,
        height,
        colorType: skia.ColorType.RGBA_8888,
        alphaType: skia.AlphaType.Premul,
    });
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
