import * as skia from '@shopify/react-native-skia';
import { containsPoint, getLength } from '../../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { curlSilhouette } from '../../../../src/graphics/lineArt/hair/curlSilhouette';
import { getHairFlow } from '../../../../src/graphics/lineArt/hair/hairFlow';
import { createRenderer } from '../../../../src/graphics/lineArt/pixels/renderer';
import { getStages } from '../../../../src/graphics/lineArt/stages';
import { loadSamplePicture, measurePortraits, paintOver, PHOTO_SIZE, replaceBoundaries } from './faceSteps';

const SKULL = 'M176 92C168 0 284 0 276 94';
const HAT = 'M150 78V10H300V78Z';
const SKIN_COLOR = '#E4BEA4';

let picture;

beforeAll(async () => {
    picture = await loadSamplePicture();
});

const scalePosition = ([x, y], { width }) => ({ x: (x * width) / PHOTO_SIZE, y: (y * width) / PHOTO_SIZE });

const isInHead = ({ contour }, position) => containsPoint([contour], scalePosition(position, picture));

/** Returns the portrait with a part of `color` on its head, which the boundaries outline. */
const measureWithPart = (path, color) =>
    measurePortraits(replaceBoundaries(paintOver(picture, [{ path, color }]), path))[0];

function isInHair(source, position) {
    const renderer = createRenderer(skia);
    const results = { picture: source };
    getStages(source).pictureStages.forEach((runStage) => Object.assign(results, runStage(results, renderer)));
    renderer.releaseImages();
    return results.hair.containsPoint(scalePosition(position, results.size));
}

test('a bald head has no hair', () => {
    expect(measureWithPart(SKULL, SKIN_COLOR).hair).toBeNull();
});

test('the skin of a bald head reaches the top of its skull', () => {
    expect(isInHead(measureWithPart(SKULL, SKIN_COLOR), [226, 35])).toBe(true);
});

test('the skin ends at the boundary of a hat that has its color', () => {
    expect(isInHead(measureWithPart(HAT, SKIN_COLOR), [226, 70])).toBe(false);
});

test('no strands grow from the edge of a blue hat', () => {
    expect(measureWithPart(HAT, '#2040B0').hair.roots).toEqual([]);
});

test('the hair covers the crown', () => {
    expect(isInHair(picture, [225, 40])).toBe(true);
});

test('the hair ends at a boundary', () => {
    expect(isInHair(replaceBoundaries(picture, 'M100 45H350'), [225, 28])).toBe(false);
});

test('hair flows away from its parting to both sides', () => {
    const hair = { center: { x: 0, y: 0 }, parting: { x: 0, y: -50 }, lift: 1 };

    expect([-20, 20].map((x) => Math.sign(getHairFlow(hair, { x, y: -60 }).x))).toEqual([-1, 1]);
});

describe('curlSilhouette', () => {
    const CIRCLE = createEllipse({ x: 1240, y: 1240 }, 600, 600, 200);

    function curlCircle(isCurly) {
        const hair = { heads: [{ isCurly, size: 200, containsPoint: () => true }] };
        const sizes = { picture: { width: 2480, height: 2480 }, size: { width: 800, height: 800 } };
        return curlSilhouette({ silhouette: [CIRCLE], hair, ...sizes })[0];
    }

    test('scallops the edge of curly hair', () => {
        expect(getLength(curlCircle(true))).toBeGreaterThan(1.1 * getLength(CIRCLE));
    });

    test('keeps the edge of straight hair', () => {
        expect(curlCircle(false)).toEqual(CIRCLE);
    });
});
