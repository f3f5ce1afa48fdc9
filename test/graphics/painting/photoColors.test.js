import * as skia from '@shopify/react-native-skia';
import { findPhotoColors } from '../../../src/graphics/painting/photoColors';

test('finds a small, vivid detail beside large areas, and sorts from light to dark', () => {
    const { Skia } = skia;
    const surface = Skia.Surface.Make(96, 96);
    const paint = Skia.Paint();
    for (const [color, width, height] of [
        ['#AACCFF', 96, 96],
        ['#104010', 96, 40],
        ['#FF2020', 8, 8],
    ]) {
        paint.setColor(Skia.Color(color));
        surface.getCanvas().drawRect({ x: 0, y: 0, width, height }, paint);
    }

    const colors = findPhotoColors(skia, surface.makeImageSnapshot().encodeToBytes());

    expect(colors).toEqual(['#AACCFF', '#FF2020', '#104010']);
});
