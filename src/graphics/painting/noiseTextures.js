export const PAPER_GRAIN = {
    name: 'paperGrain',
    size: 320,
    frequencyX: 0.2,
    frequencyY: 0.15,
    octaveCount: 2,
    contrast: 2.3,
};
export const PIGMENT_NOISE = {
    name: 'pigmentNoise',
    size: 192,
    frequencyX: 0.021,
    frequencyY: 0.021,
    octaveCount: 5,
    contrast: 2.2,
};

// Every page uses the same few textures, about 6 MB in all, so they are never disposed of.
const texturesByKey = new Map();

/**
 * Returns a repeating, opaque shader with independent noise in its red, green and blue channels, enlarged by `scale`.
 * It is resampled once, here, because interpolating in the brush shader would take a third of a frame's time.
 */
export function getNoiseTexture(skia, noise, scale) {
    const key = `${noise.name}@${scale}`;
    if (!texturesByKey.has(key)) {
        texturesByKey.set(key, createNoiseTexture(skia, noise, scale));
    }
    return texturesByKey.get(key);
}

function createNoiseTexture(skia, { size, frequencyX, frequencyY, octaveCount, contrast }, scale) {
    const { Skia, BlendMode, FilterMode } = skia;
    const bias = (1 - contrast) / 2;
    const contrastFilter = Skia.ColorFilter.MakeMatrix(
        [
            [contrast, 0, 0, 0, bias],
            [0, contrast, 0, 0, bias],
            [0, 0, contrast, 0, bias],
            [0, 0, 0, 0, 1],
        ].flat(),
    );
    const fractalNoise = Skia.Shader.MakeFractalNoise(frequencyX, frequencyY, octaveCount, 1, size, size);
    const paint = Skia.Paint();
    paint.setBlendMode(BlendMode.Src);

    paint.setShader(fractalNoise);
    paint.setColorFilter(contrastFilter);
    const unscaledTexture = renderTexture(skia, paint, { size, scale: 1, filterMode: FilterMode.Linear });
    paint.setShader(unscaledTexture);
    paint.setColorFilter(null);
    const texture = renderTexture(skia, paint, { size, scale, filterMode: FilterMode.Nearest });

    [contrastFilter, fractalNoise, paint, unscaledTexture].forEach((resource) => resource.dispose());
    return texture;
}

/** Draws a square of `paint` with sides of `size`, enlarged by `scale`, and returns a shader that repeats it. */
function renderTexture({ Skia, TileMode, MipmapMode }, paint, { size, scale, filterMode }) {
    const surface = Skia.Surface.Make(Math.round(size * scale), Math.round(size * scale));
    const canvas = surface.getCanvas();
    canvas.scale(scale, scale);
    canvas.drawPaint(paint);
    const image = surface.makeImageSnapshot();
    const texture = image.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, filterMode, MipmapMode.None);
    image.dispose();
    surface.dispose();
    return texture;
}
