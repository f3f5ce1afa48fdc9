import * as fc from 'fast-check';
import { getSignedArea } from '../../../../../src/graphics/drawing/curves';
import { transformInk } from '../../../../../src/graphics/drawing/drawing';
import { stackLayers } from '../../../../../src/graphics/drawing/stackLayers';
import { drawBody } from '../../../../../src/graphics/lineArt/cartoons/people/body';
import { createBuild } from '../../../../../src/graphics/lineArt/cartoons/people/body/builds';
import {
    chooseGestures,
    fitGesture,
    GESTURES,
} from '../../../../../src/graphics/lineArt/cartoons/people/body/gestures';
import { bendLimb } from '../../../../../src/graphics/lineArt/cartoons/people/body/limb';
import { STANCES } from '../../../../../src/graphics/lineArt/cartoons/people/body/stances';
import {
    chooseTurnedArms,
    listTurnedGestures,
} from '../../../../../src/graphics/lineArt/cartoons/people/body/turned/gestures';
import { applyStyle } from '../../../../../src/graphics/lineArt/layers';
import { labelPaperAreas } from '../../../../support/paperAreas';

const PLACEMENT = { scale: 5, x: 900, y: 400 };
const BUILD = createBuild(0.5);
const CHILD = {
    build: BUILD,
    outfit: { sleeves: 'short', legwear: 'shorts', outerwear: null, collar: 'band', pattern: 'star' },
    gestures: [GESTURES.resting, GESTURES.resting],
    stance: STANCES.standing,
};

const createLimb = (angles) => bendLimb({ x: 0, y: 0 }, angles, 1);

function stackBody(plan) {
    const { trunk, frontArms } = drawBody(plan);
    return stackLayers([...trunk, ...frontArms]);
}

function renderBody(plan, simplicity = 0) {
    const ink = applyStyle(stackBody(plan).ink, { simplicity, widths: { outline: 2.6, detail: 1.8, crease: 1.5 } });
    const { areas, getLabel } = labelPaperAreas({ width: 1800, height: 2480, ...transformInk(ink, PLACEMENT) });
    const { scale, ...origin } = PLACEMENT;
    return {
        areaCount: areas.length,
        getArea: ([x, y]) => getLabel({ x: origin.x + scale * x, y: origin.y + scale * y }),
    };
}

test.each([
    ['resting', [5, 0]],
    ['waving', [50, 170]],
    ['cheering', [130, 175]],
    ['onHip', [45, -35]],
])('draws an arm %s at the angles %j', (name, angles) => {
    expect(chooseGestures([createLimb([-50, -170]), createLimb(angles)], BUILD, { armDrop: 0 })[1]).toEqual(
        fitGesture(GESTURES[name], BUILD, 0),
    );
});

test('puts one of two resting arms on the hip', () => {
    expect(chooseGestures([], BUILD, { armDrop: 0 })[1]).toEqual(fitGesture(GESTURES.onHip, BUILD));
});

test('leaves no notch in the shirt under an arm on the hip', () => {
    const { getArea } = renderBody({ ...CHILD, gestures: [GESTURES.resting, fitGesture(GESTURES.onHip, BUILD)] });

    expect(new Set([20, 24, 28, 32, 36, 40, 44].map((y) => getArea([27, y]))).size).toBe(1);
});

test.each([0, 0.5])('draws no arm across the belly at maturity %s', (maturity) => {
    const arms = [createLimb([-10, 90]), createLimb([10, -90])];

    const gestures = chooseGestures(arms, createBuild(maturity), { armDrop: 0 });

    expect(gestures.filter(({ isExclusive }) => isExclusive)).toEqual([]);
});

test('draws only one of two folded arms across the belly', () => {
    const gestures = chooseGestures([createLimb([-10, 90]), createLimb([10, -90])], createBuild(1), { armDrop: 0 });

    expect(gestures.filter(({ front }) => front)).toHaveLength(1);
});

test('gives each part of a child a fill of its own', () => {
    const { getArea } = renderBody(CHILD);
    const points = {
        paper: [150, 300],
        neck: [0, 5],
        star: [0, 50],
        shirt: [0, 88],
        sleeve: [41, 24],
        arm: [55, 85],
        shorts: [16, 130],
        leg: [26, 190],
    };

    expect(new Set([0, ...Object.values(points).map(getArea)]).size).toBe(1 + Object.keys(points).length);
});

test('gives each part of a child who is seen from the side a fill of its own', () => {
    const stance = STANCES.running;
    const { getArea } = renderBody({ ...CHILD, stance, gestures: listTurnedGestures(stance, BUILD) });
    const points = { paper: [150, 300], shirt: [-20, 88], nearArm: [-62, 60], shorts: [-44, 130], nearLeg: [-66, 172] };

    expect(new Set([0, ...Object.values(points).map(getArea)]).size).toBe(1 + Object.keys(points).length);
});

test.each([0.8, 1])('keeps a sleeve that crosses the belly apart from the shirt at maturity %s', (maturity) => {
    const build = createBuild(maturity);
    const gestures = [GESTURES.resting, GESTURES.onBelly].map((gesture) => fitGesture(gesture, build));
    const { getArea } = renderBody({ ...CHILD, build, gestures, outfit: { ...CHILD.outfit, sleeves: 'long' } });
    const { x, y } = build.shoulder;

    expect(new Set([0, getArea([x + 6, y]), getArea([x - 8, y])]).size).toBe(3);
});

test('gives Simple the fewest areas to color, and Detailed the most', () => {
    const [simple, standard, detailed] = [1, 0, -1].map((simplicity) => renderBody(CHILD, simplicity).areaCount);

    expect(simple).toBeLessThan(standard);
    expect(standard).toBeLessThan(detailed);
});

test('joins all limbs to the torso, in any pose and outfit', () => {
    const angle = fc.integer({ min: -180, max: 180 });
    const limbs = fc.array(fc.tuple(angle, angle).map(createLimb), { minLength: 2, maxLength: 2 });
    const outfits = fc.record({
        sleeves: fc.constantFrom('none', 'short', 'long'),
        legwear: fc.constantFrom('shorts', 'trousers', 'skirt', 'gown'),
        outerwear: fc.constantFrom(null, 'jacket', 'vest', 'coat', 'hoodie', 'overalls', 'apron'),
        collar: fc.constantFrom('none', 'band', 'round', 'pointed', 'bowTie', 'hood'),
        pattern: fc.constantFrom('plain', 'stripes', 'checks', 'dots', 'flowers', 'star', 'heart'),
    });

    function isOneShape(arms, stance, outfit, maturityPercent) {
        const build = createBuild(maturityPercent / 100);
        const gestures = stance.isTurned
            ? listTurnedGestures(stance, build, stance.arms ?? chooseTurnedArms(arms))
            : chooseGestures(arms, build, { isSeated: stance.lap === 'open', armDrop: build.armDrop });
        const { cover } = stackBody({ build, outfit, gestures, stance });
        return cover.filter((contour) => getSignedArea(contour) > 0).length === 1;
    }

    fc.assert(fc.property(limbs, fc.constantFrom(...Object.values(STANCES)), outfits, fc.nat(100), isOneShape), {
        seed: 12,
        numRuns: 80,
    });
});
