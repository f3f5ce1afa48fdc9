// A mirrored space shows the near half of a turned head on both sides, as if the head faced the viewer. Its `mirror`
// has the x of the real `midline`, and how far the real `cheek` and the `back` of the skull reach from there.
import { clamp } from '../../../utilities/clamp';

/** Seen from the front, in face space. */
const WIDTHS = { cheek: 42, back: 8 };

const MIRROR_SHADER = `
uniform shader image;
uniform float midline;
uniform float cheek;
uniform float back;
uniform float center;
uniform float density;

half4 main(float2 point) {
    float reach = abs(point.x - center) / density - ${WIDTHS.cheek};
    float x = midline + cheek * min(1, 1 + reach / ${WIDTHS.cheek}) + back * saturate(reach / ${WIDTHS.back});
    return image.eval(float2(center + density * (x + sign(cheek) * max(0, reach - ${WIDTHS.back})), point.y));
}`;

export function createMirroredSpace(space, mirror) {
    const { midline, cheek, back } = mirror;
    function toPicture(point) {
        const reach = Math.abs(point.x) - WIDTHS.cheek;
        const x = midline + cheek * Math.min(1, 1 + reach / WIDTHS.cheek) + back * clamp(reach / WIDTHS.back, 0, 1);
        return space.toPicture({ x: x + Math.sign(cheek) * Math.max(0, reach - WIDTHS.back), y: point.y });
    }
    return { ...space, mirror, toPicture };
}

/** `image` is centered on the face, with `density` pixels per unit. */
export function mirrorImage(renderer, image, { midline, cheek, back }, density) {
    return renderer.runShader(MIRROR_SHADER, [image], { uniforms: [midline, cheek, back, image.width() / 2, density] });
}
