// Keeps test/support/nativeSkia.js in force, and in step with the installed bindings.
import { BlurStyle, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { readdirSync, readFileSync } from 'node:fs';

const BINDINGS_DIRECTORY = 'node_modules/@shopify/react-native-skia/cpp/api';

test('the native wrappers without dispose are the known ones', () => {
    const fileNames = readdirSync(BINDINGS_DIRECTORY).filter((fileName) => {
        const source = fileName.endsWith('.h') ? readFileSync(`${BINDINGS_DIRECTORY}/${fileName}`, 'utf8') : '';
        return /public JsiSkWrapping/.test(source) && !source.includes('dispose');
    });

    expect(fileNames).toEqual([
        'JsiSkFontMgr.h',
        'JsiSkFontStyle.h',
        'JsiSkImageInfo.h',
        'JsiSkMaskFilter.h',
        'JsiSkiaContext.h',
    ]);
});

test('refuses to dispose of a mask filter', () => {
    expect(() => Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 1, true).dispose()).toThrow('is not a function');
});

test('refuses an undefined paint', () => {
    const surface = Skia.Surface.Make(1, 1);
    const image = surface.makeImageSnapshot();

    expect(() =>
        surface.getCanvas().drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, undefined),
    ).toThrow('On a phone, drawImageOptions throws on an undefined argument');
});

test('refuses a subarray as image data', () => {
    expect(() => Skia.Data.fromBytes(new Uint8Array(8).subarray(4))).toThrow('copies the whole buffer');
});
