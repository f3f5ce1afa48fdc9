import { createRange, getMean, getQuantile } from '../../../../../utilities/math/series';
import { getDistance } from '../../../../drawing/curves';
import { getBoundingRect } from '../../../../photo/rects';
import { readWhiteness } from '../../../pets/body/readWhiteness';
import { toWorkingPixels } from '../../../workingPixels';

const SAMPLE_SHARES = createRange(0, 1, 1 / 32);
/** In levels of whiteness. A gleam or a sunlit flank is darker, and nearer to the rest of the coat. */
const WHITE = { minLevel: 175, minContrast: 105 };
const MIN_WHITE_SHARES = { blaze: 0.06, patches: 0.13 };
/** In face sizes. */
const HEAD_RADIUS = 1;

/** Returns the `face` and the `pattern` of the animal with a `head` of subject/addPets.js, which needs no landmarks. */
export function readWhiteMarks({ center, size, bodyRect, isGuessed }, results, renderer) {
    const { getWhiteness, getCoverage } = readWhiteness(results, renderer);
    const { x, y, width, height } = bodyRect ?? getBoundingRect(results.picture.silhouette.flat());
    const samples = SAMPLE_SHARES.flatMap((down) =>
        SAMPLE_SHARES.map((across) => ({ x: x + across * width, y: y + down * height })),
    ).flatMap((point) => {
        const [pixel] = toWorkingPixels([point], results.size);
        const isOnHead = !isGuessed && getDistance(point, center) < HEAD_RADIUS * size;
        return getCoverage(pixel) > 250 ? { level: getWhiteness(pixel), isOnHead } : [];
    });
    const darkLevel = getQuantile(
        samples.map(({ level }) => level),
        0.2,
    );
    const isWhite = ({ level }) => level > Math.max(WHITE.minLevel, darkLevel + WHITE.minContrast);
    const [headShare, bodyShare] = [true, false].map((isHead) =>
        getMean(samples.filter(({ isOnHead }) => isOnHead === isHead).map(isWhite)),
    );
    return {
        face: headShare > MIN_WHITE_SHARES.blaze ? 'blaze' : 'plain',
        // Beside people, it is mostly their clothes that are white.
        pattern: bodyShare > MIN_WHITE_SHARES.patches && results.picture.faces.length === 0 ? 'patches' : 'plain',
    };
}
