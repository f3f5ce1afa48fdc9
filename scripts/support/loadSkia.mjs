import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Loads Skia's headless build, in the shape that src/graphics takes as its `skia` parameter. */
export async function loadSkia() {
    globalThis.CanvasKit ??= await require('canvaskit-wasm/bin/full/canvaskit')();
    const headless = require('@shopify/react-native-skia/lib/commonjs/headless');
    return { ...headless, ...headless.getSkiaExports() };
}
