import * as fc from 'fast-check';
import { getSignedArea } from '../../../../src/graphics/drawing/curves';
import { transformInk } from '../../../../src/graphics/drawing/drawing';
import { applyStyle } from '../../../../src/graphics/lineArt/anatomy/layers';
import { drawBody } from '../../../../src/graphics/lineArt/people/body';
import { createBuild } from '../../../../src/graphics/lineArt/people/body/builds';
import { chooseGestures } from '../../../../src/graphics/lineArt/people/body/gestures';
import { bendLimb } from '../../../../src/graphics/lineArt/people/body/limb';
import { chooseStance, STANDING } from '../../../../src/graphics/lineArt/people/body/stances';
import { labelPaperAreas } from '../../../support/paperAreas';

const PLACEMENT = { scale: 5, x: 900, y: 400 };
const CHILD = {
    build: createBuild(0.5),
    outfit: { sleeves: 'short', legwear: 'shorts', outerwear: null, collar: 'band', pattern: 'star' },
    gestures: chooseGestures([], { armDrop: 0 }),
    stance: STANDING,
};

const createLimb = (angles) => bendLimb({ x: 0, y: 0 }, angles, 1);

function renderBody(plan, simplicity = 0) {
    const ink = applyStyle(drawBody(plan).body.ink, { simplicity, widths: { outline: 2.6, detail: 1.8, crease: 1.5 } });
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
    expect(chooseGestures([null, createLimb(angles)], { armDrop: 0 })[1].name).toBe(name);
});

test('draws only one of two folded arms across the belly', () => {
    const gestures = chooseGestures([createLimb([-10, 90]), createLimb([10, -90])], { armDrop: 0 });

    expect(gestures.filter(({ isInFront }) => isInFront)).toHaveLength(1);
});

test('puts an arm behind a neighbor who is close', () => {
    const gestures = chooseGestures([], { isTouching: [false, true], armDrop: 0 });

    expect(gestures.map(({ name }) => name)).toEqual(['resting', 'embracing']);
});

test.each([
    ['standing', [-3, 0], [3, 0]],
    ['running', [-10, -75], [35, 5]],
    ['sitting', [-80, -80], [80, 80]],
    ['perching', [-60, 0], [60, 0]],
])('draws legs %s at the angles %j and %j', (name, left, right) => {
    expect(chooseStance([left, right].map(createLimb), { facing: 0 }).name).toBe(name);
});

test('gives each part of a child a fill of its own', () => {
    const { getArea } = renderBody(CHILD);
    const points = {
        paper: [150, 300],
        neck: [0, 5],
        star: [0, 57],
        shirt: [0, 100],
        sleeve: [48, 30],
        arm: [66, 95],
        shorts: [20, 150],
        leg: [27, 220],
    };

    expect(new Set([0, ...Object.values(points).map(getArea)]).size).toBe(1 + Object.keys(points).length);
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
        outerwear: fc.constantFrom(null, 'jacket', 'bib'),
        collar: fc.constantFrom('none', 'band', 'round', 'pointed'),
        pattern: fc.constantFrom('plain', 'stripes', 'dots', 'star', 'heart'),
    });

    function isOneShape(arms, legs, outfit, maturityPercent) {
        const build = createBuild(maturityPercent / 100);
        const stance = chooseStance(legs, { facing: 0 });
        const gestures = chooseGestures(arms, { isSeated: stance.isSeated, armDrop: build.armDrop });
        const { cover } = drawBody({ build, outfit, gestures, stance }).body;
        return cover.filter((contour) => getSignedArea(contour) > 0).length === 1;
    }

    fc.assert(fc.property(limbs, limbs, outfits, fc.nat(100), isOneShape), { seed: 12, numRuns: 40 });
});
