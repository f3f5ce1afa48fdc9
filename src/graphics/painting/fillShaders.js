import { getGradientColors } from '../../utilities/canvas/shades';
import { getDistance } from '../drawing/curves';
import { getCenter } from '../photo/rects';
import { getGlitterTextures } from './glitterTextures';

// A tap within this fraction of a shape's size from its center gives a gradient no direction.
const CENTER_FRACTION = 0.12;
const DOWNWARDS = Math.PI / 2;

const getStops = (Skia, color) => getGradientColors(color).map((stopColor) => Skia.Color(stopColor));

// By variant of the Fill tool.
const SHADER_FACTORIES = {
    solid: ({ Skia }, { color }) => Skia.Shader.MakeColor(Skia.Color(color)),

    linear({ Skia, TileMode }, { color, bounds, highlight }) {
        const center = getCenter(bounds);
        const [offsetX, offsetY] = [center.x - highlight.x, center.y - highlight.y];
        const isCentered = Math.hypot(offsetX / bounds.width, offsetY / bounds.height) < CENTER_FRACTION;
        const angle = isCentered ? DOWNWARDS : Math.atan2(offsetY, offsetX);
        const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
        const halfLength = Math.hypot(cosine * bounds.width, sine * bounds.height) / 2;
        const [start, end] = [-halfLength, halfLength].map((distance) =>
            Skia.Point(center.x + distance * cosine, center.y + distance * sine),
        );
        return Skia.Shader.MakeLinearGradient(start, end, getStops(Skia, color), null, TileMode.Clamp);
    },

    radial({ Skia, TileMode }, { color, bounds, highlight }) {
        const center = getCenter(bounds);
        const offset = getDistance(highlight, center);
        const radius = offset + 0.56 * Math.max(bounds.width, bounds.height);
        const origin = Skia.Point(highlight.x, highlight.y);
        return Skia.Shader.MakeRadialGradient(origin, radius, getStops(Skia, color), [0.05, 0.6, 1], TileMode.Clamp);
    },

    glitter(skia, { color }) {
        const { Skia, BlendMode } = skia;
        const { darkFlakes, brightFlakes } = getGlitterTextures(skia);
        const [background, shadow] = getStops(Skia, color)
            .slice(1)
            .map((stop) => Skia.Shader.MakeColor(stop));
        const shadowFlakes = Skia.Shader.MakeBlend(BlendMode.SrcIn, darkFlakes, shadow);
        const flakedBackground = Skia.Shader.MakeBlend(BlendMode.SrcOver, background, shadowFlakes);
        const shader = Skia.Shader.MakeBlend(BlendMode.SrcOver, flakedBackground, brightFlakes);
        [background, shadow, shadowFlakes, flakedBackground].forEach((resource) => resource.dispose());
        return shader;
    },
};

/**
 * Returns an opaque shader for a shape with `bounds`, which the caller disposes of. A gradient is lightest at
 * `highlight`. When that is null, a linear one is lightest at the top and a radial one at the center.
 */
export function createFillShader(skia, { variant, color, bounds, highlight }) {
    return SHADER_FACTORIES[variant](skia, { color, bounds, highlight: highlight ?? getCenter(bounds) });
}
