import { Skia } from '@shopify/react-native-skia';

export function createSolidImage(color, { width, height } = { width: 8, height: 10 }) {
    const surface = Skia.Surface.Make(width, height);
    surface.getCanvas().clear(Skia.Color(color));
    return surface.makeImageSnapshot();
}
