import { containsPoint, getBounds } from '../../../../src/graphics/drawing/curves';
import { getSag } from '../../../../src/graphics/drawing/shapes';
import { fitSilhouette } from '../../../../src/graphics/lineArt/faces';
import { SIDES } from '../../../../src/graphics/lineArt/faces/landmarks';
import {
    CHIN,
    FEATURES,
    FOREHEAD,
    HAIR,
    LEFT_CHEEK,
    LEFT_EYE,
    MOUTH,
    NECK,
    RIGHT_CHEEK,
    RIGHT_EYE,
    TEETH,
} from './facePositions';
import {
    loadSamplePicture,
    mapLandmarks,
    markPart,
    measurePortraits,
    paintOver,
    PHOTO_SIZE,
    renderFaces,
    scalePicture,
    STANDARD,
} from './faceSteps';

let picture;
let page;

beforeAll(async () => {
    picture = await loadSamplePicture();
    page = renderFaces(picture);
});

const toPicture = ([x, y]) => ({ x: (x * picture.width) / PHOTO_SIZE, y: (y * picture.width) / PHOTO_SIZE });

function closeEyes(sides) {
    const upperLids = sides.flatMap(({ upperLid }) => upperLid);
    const lowerLids = sides.flatMap(({ lowerLid }) => lowerLid);
    return mapLandmarks(picture, (point, index, landmarks) => landmarks[lowerLids[upperLids.indexOf(index)]] ?? point);
}

describe('the skin', () => {
    test('takes one fill from the forehead to the chin', () => {
        expect(new Set([FOREHEAD, LEFT_CHEEK, RIGHT_CHEEK, CHIN].map(page.getArea)).size).toBe(1);
    });

    test.each([
        ['hair', HAIR],
        ['neck', NECK],
    ])('keeps its fill out of the %s', (_, position) => {
        expect(page.getArea(position)).not.toBe(page.getArea(FOREHEAD));
    });

    test('has the same hairline in a dark photo', () => {
        const darkPage = renderFaces(paintOver(picture, [{ path: 'M0 0H512V512H0Z', color: '#000000B8' }]));

        expect(darkPage.getArea(FOREHEAD)).toBe(darkPage.getArea(CHIN));
        expect(darkPage.getArea(HAIR)).not.toBe(darkPage.getArea(CHIN));
    });

    test('has no line at the edge of a shadow', () => {
        const shadedPage = renderFaces(paintOver(picture, [{ path: 'M0 0H200V512H0Z', color: '#00000070' }]));

        expect(shadedPage.getInkShare([192, 113, 206, 130])).toBe(0);
    });
});

describe('the ears', () => {
    const countEars = (source) => measurePortraits(source)[0].head.folds.length;

    test('are drawn where skin stands out beside the cheeks', () => {
        const path = 'M182 98C160 80 164 130 184 130ZM270 101C292 83 288 133 268 133Z';

        expect(countEars(markPart(picture, 'face', { path }))).toBe(2);
    });

    test('are left out under hair', () => {
        expect(countEars(markPart(picture, 'hair', { path: 'M140 70H180V170H140ZM271 70H310V170H271Z' }))).toBe(0);
    });
});

describe('the eyes', () => {
    test('each have a highlight and two whites', () => {
        expect([LEFT_EYE, RIGHT_EYE].map(page.countAreas)).toEqual([4, 4]);
    });

    test('stay open together when only one squints', () => {
        const squintPage = renderFaces(closeEyes(SIDES.slice(1)));

        expect([LEFT_EYE, RIGHT_EYE].map(squintPage.countAreas)).toEqual([4, 4]);
    });

    test('are single lines when shut', () => {
        const sleepPage = renderFaces(closeEyes(SIDES));

        expect([LEFT_EYE, RIGHT_EYE].map(sleepPage.countAreas)).toEqual([1, 1]);
        expect(sleepPage.getInkShare(LEFT_EYE)).toBeGreaterThan(0.05);
    });

    test('arch upward when they are shut above a smile', () => {
        const [{ eyes }] = measurePortraits(closeEyes(SIDES));

        expect(eyes.map(({ upperLid }) => Math.sign(getSag(upperLid)))).toEqual([-1, -1]);
    });

    test('gain an iris to color on a large face', () => {
        expect(renderFaces(scalePicture(picture, 2)).countAreas(LEFT_EYE)).toBe(5);
    });

    test('keep a solid iris on a large face in Simple', () => {
        expect(renderFaces(scalePicture(picture, 2), { ...STANDARD, simplicity: 1 }).countAreas(LEFT_EYE)).toBe(4);
    });
});

test('draws the teeth as one band', () => {
    expect(
        [
            [214, 145],
            [232, 146],
        ].map(page.getArea),
    ).toEqual([page.getArea(TEETH), page.getArea(TEETH)]);
    expect([0, page.getArea(CHIN)]).not.toContain(page.getArea(TEETH));
});

test('draws thicker features with thicker lines', () => {
    const thickPage = renderFaces(picture, { ...STANDARD, widths: { outline: 19, detail: 13 } });

    expect(thickPage.getInkShare(MOUTH)).toBeGreaterThan(1.2 * page.getInkShare(MOUTH));
});

test('leaves most of a tiny face white', () => {
    const inkShare = renderFaces(scalePicture(picture, 0.25)).getInkShare(FEATURES);

    expect(inkShare).toBeGreaterThan(0.08);
    expect(inkShare).toBeLessThan(0.22);
});

test('hides the part of a face that is behind another', () => {
    const shift = toPicture([30, 25]);
    const { faces } = mapLandmarks(picture, ({ x, y, z }) => ({ x: x - shift.x, y: y - shift.y, z }));
    const pairPage = renderFaces({ ...picture, faces: [...faces, ...picture.faces] });

    expect(pairPage.getInkShare([196, 92, 250, 150])).toBe(page.getInkShare([196, 92, 250, 150]));
});

test("draws nothing beyond the picture's edge", () => {
    const shift = toPicture([210, 0]);
    const { ink } = renderFaces(mapLandmarks(picture, (point) => ({ ...point, x: point.x - shift.x })));

    expect(getBounds([...ink.strokes.flatMap(({ points }) => points), ...ink.fills.flat(2)]).left).toBeCloseTo(0);
});

describe('a face that the mesh does not fit', () => {
    const createUnfitted = (source, keypoints) => ({
        ...source,
        faces: [{ bounds: source.faces[0].bounds, presenceLogit: -6, keypoints: keypoints.map(toPicture) }],
    });

    test('gets closed skin and an eye if it is a profile', () => {
        const profile = markPart(markPart(picture, 'other', { path: 'M0 0H512V512H0Z' }), 'face', {
            path: 'M180 50H255L263 82L262 91L273 113L265 121L266 135L262 152L256 160H180Z',
        });
        const keypoints = [
            [250, 95],
            [260, 95],
            [274, 113],
            [262, 133],
            [190, 113],
            [245, 110],
        ];
        const profilePage = renderFaces(createUnfitted(profile, keypoints));

        expect(profilePage.getArea([230, 120])).not.toBe(profilePage.getArea([300, 120]));
        expect(profilePage.getInkShare([242, 88, 255, 98])).toBeGreaterThan(0.15);
    });

    test('is not drawn if it looks straight ahead, as a pet does', () => {
        const keypoints = [
            [203, 101],
            [247, 103],
            [224, 125],
            [223, 146],
            [178, 112],
            [272, 116],
        ];

        expect(renderFaces(createUnfitted(picture, keypoints)).ink).toEqual({ strokes: [], fills: [] });
    });
});

describe('fitSilhouette', () => {
    /** Fits a silhouette whose right side is a slightly slanted line through `x` at the height of the cheek. */
    function fitSideAt(x, size = picture) {
        const side = Array.from({ length: 70 }, (_, index) => [x - 0.4 * (index - 45), 3 * index + 5]);
        const contour = [[100, 0], ...side, [101, 220]].map(toPicture);
        return fitSilhouette([contour], measurePortraits(picture), size);
    }

    test('moves a silhouette that crosses the cheek onto the jaw', () => {
        const silhouette = fitSideAt(250);

        expect(
            [
                [258, 140],
                [270, 140],
            ].map((position) => containsPoint(silhouette, toPicture(position))),
        ).toEqual([true, false]);
    });

    test('stays inside the picture where its edge cuts the jaw', () => {
        const width = toPicture([255, 0]).x;
        const [top, bottom] = [140, 150].map((y) => toPicture([0, y]).y);

        const [contour] = fitSideAt(250, { ...picture, width });

        expect(getBounds(contour.filter(({ y }) => y > top && y < bottom)).right).toBe(width);
    });

    test('keeps the hair beside the face', () => {
        expect(containsPoint(fitSideAt(282), toPicture([280, 140]))).toBe(true);
    });
});
