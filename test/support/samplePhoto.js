import { Skia } from '@shopify/react-native-skia';

// Small, because the line-art shaders run on the CPU in Jest.
export const SAMPLE_PHOTO = { uri: 'file:///sample.png', width: 128, height: 96, mimeType: 'image/png' };

/** A red disc with two eyes and a blue square, above a row of discs whose contrast rises from left to right. */
export function encodeSamplePhoto() {
    const surface = Skia.Surface.Make(SAMPLE_PHOTO.width, SAMPLE_PHOTO.height);
    const canvas = surface.getCanvas();
    const paint = Skia.Paint();
    canvas.scale(0.4, 0.4);
    canvas.clear(Skia.Color('#E8E8E8'));
    paint.setColor(Skia.Color('#C01818'));
    canvas.drawCircle(90, 90, 60, paint);
    paint.setColor(Skia.Color('#102060'));
    canvas.drawRect(Skia.XYWHRect(185, 40, 100, 100), paint);
    canvas.drawCircle(65, 70, 10, paint);
    canvas.drawCircle(115, 70, 10, paint);
    [0.01, 0.02, 0.035, 0.05, 0.08, 0.12, 0.2].forEach((alpha, index) => {
        paint.setAlphaf(alpha);
        canvas.drawCircle(40 + index * 40, 195, 16, paint);
    });
    return surface.makeImageSnapshot().encodeToBytes();
}
