import { colord } from 'colord';
import { expandRect, findOverlap, uniteRects } from '../photo/rects';
import { createPixelShader } from '../skiaHelpers';
import { clipOutRuns, clipToRuns, clipToSelection } from './clipping';
import { createFillShader } from './fillShaders';
import { findMatchingArea } from './findMatchingArea';
import { unpackPixel } from './pixelColors';
import { dilateRunSet, getBounds, intersectRunSets, subtractRunSet } from './runSet';

// How far into a stroke the replaced color can show, in pixels: through a crayon's grain, or an anti-aliased edge.
const RIM_WIDTH = 5;
const PROBE_DISTANCE = 3;

// A pixel on the rim of a stroke mixes the stroke with the replaced color. Its neighbors give both ends of that mix,
// and so the share of the replaced color, which is exchanged for the fill.
const RIM_SOURCE = `
    uniform shader layer;
    uniform shader fill;
    uniform float2 layerOrigin;
    uniform float4 tappedMin;
    uniform float4 tappedMax;

    half4 main(float2 position) {
        float4 pixel = layer.eval(position - layerOrigin);
        float4 nearest = pixel;
        float4 stroke = pixel;
        float4 tapped = (tappedMin + tappedMax) / 2;
        float2 offset = float2(${PROBE_DISTANCE}, 0);
        for (int index = 0; index < 4; index++) {
            float4 probe = layer.eval(position - layerOrigin + offset);
            nearest = distance(probe, tapped) < distance(nearest, tapped) ? probe : nearest;
            stroke = distance(probe, tapped) > distance(stroke, tapped) ? probe : stroke;
            offset = float2(-offset.y, offset.x);
        }
        float4 replaced = clamp(nearest, tappedMin, tappedMax);
        float share = saturate(1 - distance(pixel, replaced) / max(distance(stroke, replaced), 0.001));
        float4 result = saturate(pixel + share * (fill.eval(position) - replaced));
        return half4(min(result.rgb, result.a), result.a);
    }`;

/** Draws fills on `colorLayer`. A fill extends `lineOverlap` pixels under the lines around it. */
export function createFillRenderer(skia, colorLayer, { lineOverlap, isInverted }) {
    const { Skia, BlendMode } = skia;
    const { canvas } = colorLayer;
    const rimEffect = Skia.RuntimeEffect.Make(RIM_SOURCE);

    function drawShader(shader, blendMode, applyClip) {
        const paint = Skia.Paint();
        paint.setShader(shader);
        paint.setBlendMode(blendMode);
        canvas.save();
        applyClip();
        canvas.drawPaint(paint);
        canvas.restore();
        paint.dispose();
    }

    function drawRim(rim, fillShader, tappedPixels) {
        const rect = findOverlap(expandRect(getBounds(rim), PROBE_DISTANCE), colorLayer.bounds);
        const image = colorLayer.createImage(rect);
        const layerShader = createPixelShader(skia, image);
        const samples = tappedPixels.map(unpackPixel);
        const [tappedMin, tappedMax] = [Math.min, Math.max].map((getExtreme) =>
            [0, 1, 2, 3].map((index) => getExtreme(...samples.map((sample) => sample[index])) / 255),
        );
        const uniforms = [rect.x, rect.y, ...tappedMin, ...tappedMax];
        const shader = rimEffect.makeShaderWithChildren(uniforms, [layerShader, fillShader]);
        drawShader(shader, BlendMode.Src, () => clipToRuns(skia, canvas, rim, 0));
        [shader, layerShader, image].forEach((resource) => resource.dispose());
    }

    /** Makes `strokes` look as if they had been drawn over the new fill. */
    function drawBeneathStrokes({ area, strokes, tappedPixels }, fillShader) {
        if (tappedPixels.includes(0)) {
            drawShader(fillShader, BlendMode.DstOver, () => clipToRuns(skia, canvas, strokes, 1));
            return;
        }
        const rim = intersectRunSets(strokes, dilateRunSet(area, RIM_WIDTH));
        drawRim(rim, fillShader, tappedPixels);
    }

    function findMatch(region, seed) {
        return findMatchingArea(region, seed, { pixels: colorLayer.readPixels(region.bounds), isInverted });
    }

    // A gradient or glitter also has pixels of exactly its color.
    function hasSolidColor(region, seed, color) {
        return isOpaqueColor(colorLayer.readPixel(seed), color) && findMatch(region, seed).tappedPixels.length === 1;
    }

    /** Fills the part of `region` that matches the color at `seed`. Returns false when that needs no change. */
    function drawFill({ region, seed, selection, ...style }) {
        if (style.variant === 'solid' && hasSolidColor(region, seed, style.color)) {
            return false;
        }
        const match = colorLayer.hasOnlyFills(region.bounds) ? null : findMatch(region, seed);
        const area = match?.area ?? region;
        const remainder = match && subtractRunSet(region, area);
        const isPartial = Boolean(remainder && getBounds(remainder));
        const strokeBounds = isPartial && getBounds(match.strokes);
        const bounds = strokeBounds ? uniteRects(getBounds(area), strokeBounds) : getBounds(area);
        const cells = colorLayer.findCells(expandRect(bounds, lineOverlap));
        const fillShader = createFillShader(skia, { ...style, bounds: getBounds(area) });

        cells.forEach(colorLayer.prepareCell);
        canvas.save();
        // A partly covered pixel would keep some of this color when the selection is filled again.
        clipToSelection(skia, canvas, selection, { isAntiAliased: false });
        if (strokeBounds) {
            drawBeneathStrokes(match, fillShader);
        }
        drawShader(fillShader, BlendMode.Src, () => {
            clipToRuns(skia, canvas, area, lineOverlap);
            if (isPartial) {
                clipOutRuns(skia, canvas, remainder);
            }
        });
        canvas.restore();
        cells.forEach((cell) => colorLayer.updateTile(cell, { isWholeRegionFill: !isPartial && !selection }));
        fillShader.dispose();
        return true;
    }

    return { drawFill, dispose: () => rimEffect.dispose() };
}

function isOpaqueColor([r, g, b, alpha], color) {
    return alpha === 255 && colord({ r, g, b }).isEqual(color);
}
