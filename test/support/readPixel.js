import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

/** Returns `[red, green, blue, alpha]` of encoded image `bytes` at a position given in fractions of its size. */
export function readPixel(bytes, { x, y }) {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    const pixelInfo = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const pixel = [...image.readPixels(Math.floor(x * image.width()), Math.floor(y * image.height()), pixelInfo)];
    image.dispose();
    return pixel;
}
