import * as fc from 'fast-check';
import { containsPoint, getBounds, getSignedArea } from '../../../../../src/graphics/drawing/curves';
import { arrangeCartoon } from '../../../../../src/graphics/lineArt/cartoons';
import { listCoverPoints } from '../../../../../src/graphics/lineArt/cartoons/figure';
import { measureGroup } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/measureGroup';
import { arrangeBusts } from '../../../../../src/graphics/lineArt/cartoons/portraits/arrangeBusts';
import { drawPortraitHead } from '../../../../../src/graphics/lineArt/cartoons/portraits/drawPortraitHead';
import { CROWN_ANGLES, HAIRLINE_ANGLES } from '../../../../../src/graphics/lineArt/cartoons/portraits/hair/scalp';
import { poseMesh } from '../../../../../src/graphics/lineArt/cartoons/portraits/measuring/poseMesh';
import { readHairdo } from '../../../../../src/graphics/lineArt/cartoons/portraits/measuring/readHairdo';
import { shapeHead } from '../../../../../src/graphics/lineArt/cartoons/portraits/measuring/shapeHead';
import { summarizeHair } from '../../../../../src/graphics/lineArt/cartoons/portraits/measuring/summarizeHair';
import { suitsBusts } from '../../../../../src/graphics/lineArt/cartoons/portraits/planBusts';
import { stackFigures } from '../../../../../src/graphics/lineArt/cartoons/stackFigures';
import { drawFigure } from '../../../../../src/graphics/lineArt/drawFigure';
import { LIPS, selectPoints, SIDES } from '../../../../../src/graphics/lineArt/faces/landmarks';
import { getStyle } from '../../../../../src/graphics/lineArt/style';
import { BREEDS } from '../../../../../src/graphics/subject/classes/breeds';
import { FILTER_PRESETS } from '../../../../../src/utilities/create/filterPresets';
import { LOOK_LABELS } from '../../../../../src/utilities/create/looks';
import { renderer } from '../../../../support/lineArtSteps';
import { labelPaperAreas } from '../../../../support/paperAreas';
import { loadSampleResults } from './portraitSteps';

// In face space.
const PAPER = { x: -88, y: -40 };
const HAIR = { x: -18, y: -70 };
const CHEEK = { x: -26, y: 8 };
const NECK = { x: 0, y: 60 };
const SHOULDER = { x: -30, y: 125 };
const FEATURE_INDEXES = [...LIPS.innerUpper, ...SIDES.flatMap(({ upperLid }) => upperLid)];

let results;
let person;

beforeAll(async () => {
    results = await loadSampleResults();
    [person] = measureGroup(results, renderer);
}, 300_000);

const arrangeLook = (look) => arrangeCartoon({ ...results, picture: { ...results.picture, looks: [look] } }, renderer);

/** Returns how many separate areas lie at `points`. A point on a strand counts for the area beside it. */
function countAreas(points, look, presetName = 'standard') {
    const { cartoon, lineScale } = arrangeLook(look);
    const style = getStyle(FILTER_PRESETS[presetName], results.picture, lineScale);
    const { getLabel } = labelPaperAreas(drawFigure({ ...results, cartoon }, style).drawing);
    const findLabel = ({ x, y }) =>
        [0, 2, 4].map((dx) => getLabel(cartoon.faces[0].space.toPicture({ x: x + dx, y }))).find(Boolean);
    return new Set(points.map(findLabel).filter(Boolean)).size;
}

/** Returns the mesh of the sample as if the photo showed it at `yaw` degrees. */
function turnMesh(yaw) {
    const [sine, cosine] = [Math.sin, Math.cos].map((getRatio) => getRatio((yaw * Math.PI) / 180));
    const landmarks = person.head.landmarks.map(({ x, y, z }) => ({
        x: cosine * x - sine * z,
        y,
        z: sine * x + cosine * z,
    }));
    return { landmarks, yaw };
}

describe('a close photo', () => {
    test('becomes a head and shoulders that end at the frame', () => {
        const { silhouette, faces, isCut } = results.cartoon;

        expect(isCut).toBe(true);
        expect(getBounds(silhouette.flat().map(faces[0].space.fromPicture)).bottom).toBeLessThan(170);
    });

    test.each(Object.keys(FILTER_PRESETS))(
        'has hair, a face, a neck and clothes that each hold a fill at %s',
        (presetName) => {
            expect(countAreas([PAPER, HAIR, CHEEK, NECK, SHOULDER], {}, presetName)).toBe(5);
        },
    );

    test('keeps its bangs and its short cut', () => {
        expect(person.portrait.hairdo).toMatchObject({ front: 'fringe', falls: [null, null] });
    });

    test.each([
        ['a guitar', () => [{ ...person, prop: 'guitar' }]],
        ['a baby beside an adult', () => [person, { ...person, maturity: 0 }]],
    ])('is drawn whole if it shows %s', (_, listPeople) => {
        expect(suitsBusts(listPeople(), results.picture)).toBe(false);
    });
});

test('draws a photo whole that reaches down to the knees', () => {
    expect(suitsBusts([person], { height: 3 * results.picture.height })).toBe(false);
});

describe('a look', () => {
    test('has no legwear for a portrait', () => {
        expect(results.cartoon.looks).toEqual([
            { kind: 'person', age: 'adult', hasHat: false, hasGlasses: false, isPortrait: true },
        ]);
    });

    test('switches to the figure with its hands', () => {
        expect(arrangeLook({ isPortrait: false }).cartoon.palms).toHaveLength(2);
    });

    test.each(Object.keys(LOOK_LABELS.hair).filter((hair) => hair !== 'bald'))(
        'of %s hair holds a fill of its own',
        (hair) => {
            expect(countAreas([PAPER, HAIR, CHEEK], { hair })).toBe(3);
        },
    );

    test('adds glasses, whose lenses hold a fill', () => {
        const points = [CHEEK, { x: -20, y: -12 }];

        expect([false, true].map((hasGlasses) => countAreas(points, { hasGlasses }))).toEqual([1, 2]);
    });
});

describe('a group', () => {
    const dog = { ...BREEDS.labrador, x: Infinity, turn: 0, headTilt: 0, rumpSide: 1 };

    function stackBusts(people, pets) {
        const { figures, cut } = arrangeBusts(people, pets);
        return stackFigures(figures, results.picture, cut);
    }

    test('is one shape, with its pet', () => {
        const { silhouette, faces } = stackBusts([person, person], [dog]);

        expect(faces).toHaveLength(3);
        expect(silhouette.filter((contour) => getSignedArea(contour) > 0)).toHaveLength(1);
    });

    test('ends a baby who is held high at the frame too', () => {
        const { space } = person.head;
        const baby = {
            ...person,
            maturity: 0,
            head: { ...person.head, space: { ...space, origin: { x: 0, y: -5000 } } },
        };

        const { figures, cut } = arrangeBusts([baby, person], []);

        expect(getBounds(listCoverPoints(figures[0])).bottom).toBeGreaterThan(cut.maxDepth);
    });

    test('hides no feature of any face', () => {
        const features = selectPoints(person.portrait.mesh.landmarks, FEATURE_INDEXES);
        const showsFeatures = ({ visibleRegion, space }) =>
            features.every((point) => containsPoint(visibleRegion, space.toPicture(point)));

        expect(stackBusts([person, person, person], []).faces.map(showsFeatures)).toEqual([true, true, true]);
    });
});

test('turns a face from the side toward the viewer', () => {
    const measureEyeSpan = ({ landmarks }) => landmarks[SIDES[1].eyeCorner].x - landmarks[SIDES[0].eyeCorner].x;

    expect(measureEyeSpan(poseMesh(turnMesh(50), 0))).toBeGreaterThan(0.95 * measureEyeSpan(person.head));
});

test('keeps the eyes and the mouth on the skin for any pose, age and measured hair', () => {
    const createSeries = ({ length }, min, max) =>
        fc.array(fc.option(fc.integer({ min, max })), { minLength: length, maxLength: length });
    const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
    const fall = fc.record({
        length: fc.constantFrom(25, 35, 55, 95, Infinity),
        isHidden: fc.boolean(),
        thicknesses: createSeries({ length: 3 }, -20, 70),
    });
    const trace = fc.record({
        thicknesses: createSeries(CROWN_ANGLES, -10, 56),
        drops: createSeries(HAIRLINE_ANGLES, -14, 42),
        flows: fc
            .record({ angle: createNumber(-1.5, 1.5), coherence: createNumber(0, 1) })
            .map((flow) => HAIRLINE_ANGLES.map(() => flow)),
        texture: fc.record({
            area: fc.nat(3000),
            coherence: createNumber(0.1, 0.7),
            straightness: createNumber(-0.2, 1),
        }),
        falls: fc.tuple(fall, fall),
        earSides: fc.subarray([-1, 1]),
    });

    fc.assert(
        fc.property(
            trace,
            fc.integer({ min: -60, max: 60 }),
            fc.constantFrom(0, 0.45, 1),
            (hairTrace, yaw, maturity) => {
                const mesh = { ...person.portrait.mesh, ...poseMesh(turnMesh(yaw), 1 - maturity) };
                const hairdo = readHairdo(summarizeHair(hairTrace), { ...person, maturity, isFeminine: yaw % 2 === 0 });
                const portrait = { ...person.portrait, mesh, head: shapeHead(mesh, [], maturity), hairdo };
                const { face } = drawPortraitHead({ ...person, portrait });

                expect(
                    selectPoints(mesh.landmarks, FEATURE_INDEXES).filter((point) => !containsPoint(face.cover, point)),
                ).toEqual([]);
            },
        ),
        { seed: 12, numRuns: 300 },
    );
});
