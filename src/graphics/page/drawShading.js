import { createEvenOddPath } from './evenOddPath';

/**
 * Multiplies a LineArt's optional `shading` over the canvas, in the line art's units. `shading` is
 * `{ jpeg, rect, clipPath }`: a gray JPEG in base64, stretched over `rect` and cut to the even-odd `clipPath`.
 */
export function drawShading(skia, canvas, { shading }) {
    if (!shading) {
        return;
    }
    const { Skia, BlendMode, ClipOp, FilterMode, MipmapMode } = skia;
    const data = Skia.Data.fromBase64(shading.jpeg);
    const image = Skia.Image.MakeImageFromEncoded(data);
    const clipPath = createEvenOddPath(skia, shading.clipPath);
    const paint = Skia.Paint();
    paint.setBlendMode(BlendMode.Multiply);
    const source = Skia.XYWHRect(0, 0, image.width(), image.height());

    canvas.save();
    canvas.clipPath(clipPath, ClipOp.Intersect, true);
    canvas.drawImageRectOptions(image, source, shading.rect, FilterMode.Linear, MipmapMode.None, paint);
    canvas.restore();
    [data, image, clipPath, paint].forEach((resource) => resource.dispose());
}
