import { createRandom } from '../../utilities/createRandom';
import { createPixelShader } from '../skiaHelpers';
import { getNoiseTexture, PAPER_GRAIN, PIGMENT_NOISE } from './noiseTextures';

// The narrowest edge of a dab, in pixels, which anti-aliases the hard brushes.
const MIN_EDGE_WIDTH = 1.6;
// Page pixels per pixel of the pigment noise.
const PIGMENT_SCALE = 5;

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

    // The flow fades to 0 at the rim, so overlapping dabs and passes blend without a crease.
    feathered: `
        half4 main(float2 position) {
            float flow = saturate(1 - dot(position, position));
            return half4(flow * flow);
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
    uniform float2 maskOrigin;
    uniform float3 color;
    uniform float opacity;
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
        uniform shader paperGrain;

        half4 main(float2 position) {
            float coverage = grainDepth * mask.eval(position - maskOrigin).r;
            half4 grain = paperGrain.eval(position);
            float deposit = saturate((coverage * (1 + grainSoftness) - grain.r) / grainSoftness);
            return half4(color, 1) * (opacity * deposit * (1 - 0.4 * grain.g * (1 - coverage)));
        }`,

    // Pigment on wet paper has no edge, and settles a little into the grain.
    glaze: `
        uniform shader paperGrain;

        half4 main(float2 position) {
            float density = 0.9 + 0.14 * paperGrain.eval(position).r;
            return half4(color, 1) * (opacity * density * mask.eval(position - maskOrigin).r);
        }`,

    // Pigment on dry paper dries unevenly, settles into the grain and collects at an irregular edge.
    wash: `
        uniform shader paperGrain;
        uniform shader pigmentNoise;

        half4 main(float2 position) {
            float coverage = mask.eval(position - maskOrigin).r;
            float grain = paperGrain.eval(position).r;
            half4 noise = pigmentNoise.eval(position + noiseOffset);
            float depth = coverage - 0.3 * noise.g;
            float edge = saturate(1 - depth * 2.6);
            float density = 0.5 + dot(half3(noise.r, grain, edge * edge), half3(0.75, 0.2, 1.3));
            return half4(color, 1) * (opacity * density * saturate(depth * 14));
        }`,
};

/** Compiles the brush shaders. */
export function createBrushShaders(skia) {
    const { Skia } = skia;
    const compileSources = (uniforms, sources) =>
        Object.entries(sources).map(([name, source]) => [name, Skia.RuntimeEffect.Make(uniforms + source)]);
    const effects = Object.fromEntries([
        ...compileSources(TIP_UNIFORMS, TIP_SOURCES),
        ...compileSources(COLOR_UNIFORMS, COLOR_SOURCES),
    ]);

    return {
        createTipShader({ brush, diameter, seed }) {
            const edgeFraction = Math.max(brush.softness, MIN_EDGE_WIDTH / (diameter / 2));
            return effects[brush.tip].makeShader([edgeFraction, createRandom(seed)()]);
        },

        /** Returns a shader that colors the coverage in `maskImage`, whose top left is at `maskOrigin` on the page. */
        createColorShader({ brush, color, seed }, maskImage, maskOrigin) {
            const [red, green, blue] = Skia.Color(color);
            const getRandom = createRandom(seed);
            const noiseOffset = [getRandom(), getRandom()].map((fraction) =>
                Math.floor(fraction * PIGMENT_NOISE.size * PIGMENT_SCALE),
            );
            const brushUniforms = [brush.opacity, brush.grainSoftness, brush.grainDepth];
            const mask = createPixelShader(skia, maskImage);
            const shader = effects[brush.texture].makeShaderWithChildren(
                [maskOrigin.x, maskOrigin.y, red, green, blue, ...brushUniforms, ...noiseOffset],
                [mask, ...getTextures(skia, brush)],
            );
            mask.dispose();
            return shader;
        },

        dispose: () => Object.values(effects).forEach((effect) => effect.dispose()),
    };
}

/** Returns the child shaders that the color shader of `brush` declares after `mask`. */
function getTextures(skia, brush) {
    if (brush.texture === 'flat') {
        return [];
    }
    const paperGrain = getNoiseTexture(skia, PAPER_GRAIN, brush.grainScale);
    return brush.texture === 'wash' ? [paperGrain, getNoiseTexture(skia, PIGMENT_NOISE, PIGMENT_SCALE)] : [paperGrain];
}
