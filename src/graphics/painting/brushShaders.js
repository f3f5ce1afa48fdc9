import { createRandom } from '../../utilities/createRandom';

// The narrowest edge of a dab, in pixels, which anti-aliases the hard brushes.
const MIN_EDGE_WIDTH = 1.6;

// A tip shader draws one dab of radius 1 that travels along the x axis. Its gray level is the dab's coverage, and
// its alpha scales the flow.
const TIP_UNIFORMS = `
    uniform float edgeFraction;
    uniform float streakPhase;
`;

const TIP_SOURCES = {
    smooth: `
        half4 main(float2 position) {
            return half4(half3(saturate((1 - length(position)) / edgeFraction)), 1);
        }`,

    // Ridges on a worn tip leave streaks. Fewer dabs overlap at the sides of a stroke, so the flow rises there.
    worn: `
        half4 main(float2 position) {
            float2 ridges = abs(fract(position.y * float2(1.3, 3.1) + streakPhase) - 0.5);
            float flow = (0.25 + ridges.x * 0.55 + ridges.y * 0.45) * (1 + position.y * position.y);
            return half4(half3(saturate((1 - length(position)) / edgeFraction)), 1) * saturate(flow);
        }`,
};

// Each color shader reads only the coverage of its own pixel, so any part of a stroke can be shaded again on its own.
const COLOR_UNIFORMS = `
    uniform shader mask;
    uniform shader paperGrain;
    uniform shader pigmentNoise;
    uniform float2 maskOrigin;
    uniform float3 color;
    uniform float opacity;
    uniform float grainFrequency;
    uniform float grainSoftness;
    uniform float grainDepth;
    uniform float2 noiseOffset;
`;

const COLOR_SOURCES = {
    flat: `
        half4 main(float2 position) {
            return half4(color, 1) * (opacity * mask.eval(position - maskOrigin).r);
        }`,

    // Dry pigment reaches the peaks of the paper first, and its valleys as the coverage rises.
    grain: `
        half4 main(float2 position) {
            float coverage = grainDepth * mask.eval(position - maskOrigin).r;
            half4 grain = paperGrain.eval(position * grainFrequency);
            float deposit = saturate((coverage * (1 + grainSoftness) - grain.r) / grainSoftness);
            return half4(color, 1) * (opacity * deposit * (1 - 0.4 * grain.g * (1 - coverage)));
        }`,

    // Wet pigment dries unevenly, settles into the grain and collects at an irregular edge.
    wash: `
        half4 main(float2 position) {
            float coverage = mask.eval(position - maskOrigin).r;
            float grain = paperGrain.eval(position * grainFrequency).r;
            half4 noise = pigmentNoise.eval(position * 0.2 + noiseOffset);
            float depth = coverage - 0.3 * noise.g - 0.05 * grain;
            float edge = 1 - saturate(depth * 1.9);
            edge *= edge * edge;
            float density = opacity * (0.5 + 0.75 * noise.r + 0.2 * grain + edge * (0.7 + noise.b));
            return half4(color * (1 - 0.14 * edge), 1) * (saturate(density) * saturate(depth * 14));
        }`,
};

const PAPER_GRAIN = { size: 320, frequencyX: 0.2, frequencyY: 0.15, octaveCount: 2, contrast: 2.3 };
const PIGMENT_NOISE = { size: 192, frequencyX: 0.021, frequencyY: 0.021, octaveCount: 5, contrast: 2.2 };

/** Compiles the brush shaders and renders their textures. */
export function createBrushShaders(skia) {
    const { Skia, TileMode, FilterMode, MipmapMode } = skia;
    const compileSources = (uniforms, sources) =>
        Object.entries(sources).map(([name, source]) => [name, Skia.RuntimeEffect.Make(uniforms + source)]);
    const effects = Object.fromEntries([
        ...compileSources(TIP_UNIFORMS, TIP_SOURCES),
        ...compileSources(COLOR_UNIFORMS, COLOR_SOURCES),
    ]);
    const textures = [PAPER_GRAIN, PIGMENT_NOISE].map((settings) => createNoiseTexture(skia, settings));

    return {
        createTipShader({ brush, diameter, seed }) {
            const edgeFraction = Math.max(brush.softness, MIN_EDGE_WIDTH / (diameter / 2));
            return effects[brush.tip].makeShader([edgeFraction, createRandom(seed)()]);
        },

        /** Returns a shader that colors the coverage in `maskImage`, whose top left is at `maskOrigin` on the page. */
        createColorShader({ brush, color, seed }, maskImage, maskOrigin) {
            const [red, green, blue] = Skia.Color(color);
            const getRandom = createRandom(seed);
            const noiseOffset = [getRandom() * PIGMENT_NOISE.size, getRandom() * PIGMENT_NOISE.size];
            const brushUniforms = [brush.opacity, 1 / brush.grainScale, brush.grainSoftness, brush.grainDepth];
            const mask = maskImage.makeShaderOptions(
                TileMode.Clamp,
                TileMode.Clamp,
                FilterMode.Nearest,
                MipmapMode.None,
            );
            const shader = effects[brush.texture].makeShaderWithChildren(
                [maskOrigin.x, maskOrigin.y, red, green, blue, ...brushUniforms, ...noiseOffset],
                [mask, ...textures],
            );
            mask.dispose();
            return shader;
        },

        dispose: () => [...Object.values(effects), ...textures].forEach((resource) => resource.dispose()),
    };
}

/** Returns a repeating, opaque shader with independent noise in its red, green and blue channels. */
function createNoiseTexture(skia, { size, frequencyX, frequencyY, octaveCount, contrast }) {
    const { Skia, BlendMode, TileMode, FilterMode, MipmapMode } = skia;
    const bias = (1 - contrast) / 2;
    const contrastFilter = Skia.ColorFilter.MakeMatrix(
        [
            [contrast, 0, 0, 0, bias],
            [0, contrast, 0, 0, bias],
            [0, 0, contrast, 0, bias],
            [0, 0, 0, 0, 1],
        ].flat(),
    );
    const noise = Skia.Shader.MakeFractalNoise(frequencyX, frequencyY, octaveCount, 1, size, size);
    const paint = Skia.Paint();
    paint.setShader(noise);
    paint.setColorFilter(contrastFilter);
    paint.setBlendMode(BlendMode.Src);

    const surface = Skia.Surface.Make(size, size);
    surface.getCanvas().drawPaint(paint);
    const image = surface.makeImageSnapshot();
    const texture = image.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.None);
    [contrastFilter, noise, paint, image, surface].forEach((resource) => resource.dispose());
    return texture;
}
