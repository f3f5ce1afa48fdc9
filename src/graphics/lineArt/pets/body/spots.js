// A spot is a small, round patch that is darker than the fur all around it, as on a Bengal or a Dalmatian.
import { clamp } from '../../../../utilities/clamp';
import { createRange } from '../../../../utilities/math/series';
import { getBounds, getLength, getSignedArea } from '../../../drawing/curves';
import { transformPoints } from '../../../drawing/drawing';
import { createEllipse, getCentroid } from '../../../drawing/shapes';
import { traceContours } from '../../../drawing/traceContours';
import { createPart, setMargin } from '../../anatomy/parts';
import { getVariation } from '../../fur/growth';
import { scaleSize } from '../../pixels/renderer';
import { GET_LUMA } from '../../pixels/shaderFunctions';
import { getPixelLength } from '../../workingPixels';

/** The units of a head's space per pixel of the map, and the blurs of a spot and of its surroundings in those pixels. */
const PIXEL_SIZE = 1.5;
const SIGMAS = [1, 4];
const RADIUS_RANGE = [1.8, 9];
const SPACING = 27;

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

/** Real spots are too small to color. Returns the parts for larger ones, wherever a center `isOnCoat`. */
export function outlineSpots(contours, isOnCoat) {
    const { left, top, right, bottom } = getBounds(contours.flat());
    const listRow = (y, row) =>
        createRange(left + ((row % 2) * SPACING) / 2, right, SPACING).map((x) => ({
            x: x + 8 * getVariation({ x, y }),
            y: y + 8 * getVariation({ x: y, y: x }),
        }));
    return createRange(top, bottom, 0.85 * SPACING)
        .flatMap(listRow)
        .filter(isOnCoat)
        .map((center) => {
            const radius = 5 + 2.5 * getVariation(center);
            const oval = createEllipse(center, radius, 1.2 * radius, 18);
            return createPart(setMargin([...oval, oval[0]], 0), {
                contour: [],
                isSoft: false,
                isFine: true,
                isSpare: true,
            });
        });
}
