// A spot is a small, round patch that is darker than the fur all around it, as on a Bengal or a Dalmatian.
import { clamp } from '../../../../utilities/clamp';
import { getLength, getSignedArea } from '../../../drawing/curves';
import { transformPoints } from '../../../drawing/drawing';
import { getCentroid } from '../../../drawing/shapes';
import { traceContours } from '../../../drawing/traceContours';
import { scaleSize } from '../../pixels/renderer';
import { GET_LUMA } from '../../pixels/shaderFunctions';
import { getPixelLength } from '../../workingPixels';

/** In the units of a head's space. */
const PIXEL_SIZE = 1.5;
/** The blurs of a spot and of its surroundings, in pixels. */
const SIGMAS = [1, 4];
const RADIUS_RANGE = [1.8, 9];

const DARKNESS_SHADER = `
uniform shader center;
uniform shader surround;
uniform shader mask;
${GET_LUMA}

half4 main(float2 position) {
    float ratio = (0.1 + getLuma(surround.eval(position).rgb)) / (0.1 + getLuma(center.eval(position).rgb));
    return half4(step(0.9, mask.eval(position).r) * 4.0 * log(ratio), 0.0, 0.0, 1.0);
}`;

/** Returns the center of each spot on the subject, in a pet's `space`. */
export function findSpots({ photo, mask, picture, size }, space, { resizeImage, blurImage, runShader, readPixelMap }) {
    const mapScale = Math.min(0.35, getPixelLength(size) / space.scale / PIXEL_SIZE);
    const shrinkImage = (image) =>
        resizeImage(resizeImage(image, scaleSize(size, 2 * mapScale)), scaleSize(size, mapScale));
    const [smallPhoto, smallMask] = [photo, mask].map(shrinkImage);
    const inputs = [...SIGMAS.map((sigma) => blurImage(smallPhoto, sigma)), blurImage(smallMask, SIGMAS[1])];
    const map = readPixelMap(runShader(DARKNESS_SHADER, inputs));
    return traceContours(map, 128)
        .map((contour) =>
            transformPoints(contour, { scale: picture.width / map.width, x: 0, y: 0 }).map(space.fromPicture),
        )
        .filter((contour) => {
            const radius = Math.sqrt(getSignedArea(contour) / Math.PI);
            return radius === clamp(radius, ...RADIUS_RANGE) && getLength(contour, true) < 1.3 * 2 * Math.PI * radius;
        })
        .map(getCentroid);
}
