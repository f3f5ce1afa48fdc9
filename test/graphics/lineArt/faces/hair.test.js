import * as skia from '@shopify/react-native-skia';
import { containsPoint, getLength } from '../../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { getHairFlow } from '../../../../src/graphics/lineArt/hair/hairFlow';
import { styleHairEdge } from '../../../../src/graphics/lineArt/hair/styleHairEdge';
import { createRenderer } from '../../../../src/graphics/lineArt/pixels/renderer';
import { getStages } from '../../../../src/graphics/lineArt/stages';
import { loadSamplePicture, markPart, measurePortraits, paintOver, PHOTO_SIZE, replaceBoundaries } from './faceSteps';

const SKULL = 'M176 92C168 0 284 0 276 94';
const HAT = 'M150 88V10H300V88Z';

let picture;

beforeAll(async () => {
    picture = await loadSamplePicture();
});

const scalePosition = ([x, y], { width }) => ({ x: (x * width) / PHOTO_SIZE, y: (y * width) / PHOTO_SIZE });

const isInHead = ({ contour }, position) => containsPoint([contour], scalePosition(position, picture));

/** Returns the portrait with a `part` instead of its hair, which the boundaries outline. */
function measureWithPart(path, part) {
    const hairless = markPart(picture, 'other', { path: HAT });
    return measurePortraits(replaceBoundaries(markPart(hairless, part, { path }), path))[0];
}

function isInHair(source, position) {
    const renderer = createRenderer(skia);
    const results = { picture: source };
    getStages(source).pictureStages.forEach((runStage) => Object.assign(results, runStage(results, renderer)));
    renderer.releaseImages();
    return results.hair.containsPoint(scalePosition(position, results.size));
}

test('a bald head has no hair', () => {
    expect(measureWithPart(SKULL, 'face').hair).toBeNull();
});

test('hair as light as the skin is not baldness', () => {
    const [{ hair }] = measurePortraits(paintOver(picture, [{ path: SKULL, color: '#F0D8B0' }]));

    expect(hair).not.toBeNull();
});

test('the skin of a bald head reaches the top of its skull', () => {
    expect(isInHead(measureWithPart(SKULL, 'face'), [226, 35])).toBe(true);
});

test('the skin ends at a hat', () => {
    expect(isInHead(measureWithPart(HAT, 'other'), [226, 70])).toBe(false);
});

test('no strands grow from the edge of a hat', () => {
    expect(measureWithPart(HAT, 'other').hair.roots).toEqual([]);
});

test('the hair covers the crown', () => {
    expect(isInHair(picture, [225, 40])).toBe(true);
});

test('the hair ends at a headband', () => {
    expect(isInHair(markPart(picture, 'other', { path: 'M100 40H350', strokeWidth: 12 }), [225, 40])).toBe(false);
});

test('hair flows away from its parting to both sides', () => {
    const hair = { center: { x: 0, y: 0 }, parting: { x: 0, y: -50 }, lift: 1 };

    expect([-20, 20].map((x) => Math.sign(getHairFlow(hair, { x, y: -60 }).x))).toEqual([-1, 1]);
});

describe('styleHairEdge', () => {
    const CIRCLE = createEllipse({ x: 1240, y: 1240 }, 600, 600, 200);
    const selectUpperHalf = (points) => points.filter(({ y }) => y < 1240);

    function styleCircle(style) {
        const head = { ...style, y: 400, size: 200 };
        const sizes = { picture: { width: 2480, height: 2480 }, size: { width: 800, height: 800 } };
        return styleHairEdge(CIRCLE, { hair: { heads: [head], findHead: () => head }, ...sizes });
    }

    test.each([
        ['scallops the edge of curly hair', { isCurly: true }],
        ['cuts the ends of long hair into locks', { isLong: true }],
    ])('%s', (_, style) => {
        expect(getLength(styleCircle(style))).toBeGreaterThan(1.1 * getLength(CIRCLE));
    });

    test('keeps the crown of long hair smooth', () => {
        expect(selectUpperHalf(styleCircle({ isLong: true }))).toEqual(selectUpperHalf(CIRCLE));
    });

    test('keeps the edge of short, straight hair', () => {
        expect(styleCircle({})).toEqual(CIRCLE);
    });
});
