import * as fc from 'fast-check';
import { containsPoint } from '../../../../../src/graphics/drawing/curves';
import { arrangeFamily } from '../../../../../src/graphics/lineArt/cartoons/arrangeFamily';
import { getBoundingRect } from '../../../../../src/graphics/photo/rects';
import { BREEDS } from '../../../../../src/graphics/subject/classes/breeds';
import { LOOK_LABELS } from '../../../../../src/utilities/create/looks';
import { BLANK_RENDERER, countShapes, createResults, SPACE } from './childSteps';

const ACTIVITIES = Object.keys(LOOK_LABELS.activity);
const CHILD = createResults();

const arrangeLook = (look) => arrangeFamily({ ...CHILD, picture: { ...CHILD.picture, looks: [look] } });

const arrangeChild = (options) => arrangeFamily(createResults(options));

test('draws a different page for each activity that Look offers', () => {
    const silhouettes = ACTIVITIES.map((activity) => JSON.stringify(arrangeLook({ activity }).silhouette));

    expect(new Set(silhouettes).size).toBe(ACTIVITIES.length);
});

test('hides neither the eyes nor the mouth in any look', () => {
    const looks = fc.record(
        Object.fromEntries(
            ['activity', 'age', 'legwear', 'hair'].map((name) => [
                name,
                fc.constantFrom(...Object.keys(LOOK_LABELS[name])),
            ]),
        ),
    );

    function showsFeatures(look) {
        const [{ space, visibleRegion }] = arrangeLook(look).faces;
        const features = [
            { x: -20, y: 0 },
            { x: 20, y: 0 },
            { x: 0, y: 30 },
        ];
        return features.every((point) => containsPoint(visibleRegion, space.toPicture(point)));
    }

    fc.assert(fc.property(looks, showsFeatures), { seed: 12, numRuns: 20 });
});

test('replaces the prop of the photo with a chosen stance', () => {
    const looks = [{ activity: 'running' }];

    expect(arrangeChild({ prop: 'swing', looks }).silhouette).toEqual(arrangeChild({ looks }).silhouette);
});

test('draws the legs that the photo cuts off for a chosen activity', () => {
    expect(arrangeChild({ bottom: 200, maturity: 1, looks: [{ activity: 'running' }] }).isCut).toBe(false);
});

describe('in the water', () => {
    test('an adult floats beside a child', () => {
        const otherHeads = [{ x: 380, y: -95, maturity: 1 }];
        const looks = [{ activity: 'swimRing' }, { activity: 'swimRing' }];

        expect(arrangeChild({ prop: 'swimRing', otherHeads }).silhouette).toEqual(
            arrangeChild({ looks, otherHeads }).silhouette,
        );
    });

    test('an adult alone gets no swim ring', () => {
        expect(arrangeChild({ prop: 'swimRing', maturity: 1 }).silhouette).toEqual(
            arrangeChild({ maturity: 1 }).silhouette,
        );
    });
});

describe('a child with a horse', () => {
    function arrangeWithHorse(left, top) {
        const corners = [
            { x: left, y: top },
            { x: left + 400, y: top + 500 },
        ];
        const horse = {
            breed: BREEDS.horse,
            center: SPACE.toPicture(corners[0]),
            size: 100,
            bodyRect: getBoundingRect(corners.map(SPACE.toPicture)),
        };
        return arrangeFamily(createResults({ animals: [horse] }), BLANK_RENDERER);
    }

    test('rides it if it is under the hips', () => {
        expect(arrangeWithHorse(-200, 120).silhouette).toEqual(
            arrangeChild({ looks: [{ activity: 'horse' }] }).silhouette,
        );
    });

    test('stands beside it otherwise', () => {
        expect(countShapes(arrangeWithHorse(100, 0))).toBe(2);
    });
});
