import { createShape, positionShape } from '../../../../../src/graphics/drawing/shapes';
import { bendLimb } from '../../../../../src/graphics/lineArt/cartoons/people/body/limb';
import { measureGroup } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/measureGroup';
import { chooseStance, readStance } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/readStance';
import { getCorners } from '../../../../../src/graphics/photo/rects';
import { createResults } from './childSteps';

const ORIGIN = { x: 0, y: 0 };
const WHOLE_BODY = getCorners({ x: -350, y: 0, width: 700, height: 500 });

const readChild = (options) => readStance(measureGroup(createResults({ addedContours: [WHOLE_BODY], ...options }))[0]);

const createLegs = (angles) => [-10, 10].map((x) => bendLimb({ x, y: 210 }, angles, 130));

test.each([
    ['standing', [-3, 0], [3, 0]],
    ['running', [-10, -75], [35, 5]],
    ['jumping', [10, -70], [20, -60]],
    ['sitting', [-80, -80], [80, 80]],
    ['perching', [-60, 0], [60, 0]],
])('draws legs %s at the angles %j and %j', (name, left, right) => {
    expect(chooseStance([left, right].map((angles) => bendLimb(ORIGIN, angles, 1))).name).toBe(name);
});

describe.each([-1, 1])('a child who heads toward the sign %s', (heading) => {
    test.each([
        ['lounging', [95, 80]],
        ['crouching', [90, -30]],
        ['kneeling', [55, -90]],
    ])('is %s with both legs at the angles %j', (name, angles) => {
        expect(readChild({ legs: createLegs(angles.map((angle) => heading * angle)) })).toEqual({ name, heading });
    });

    test('is crawling with hands and knees on the ground', () => {
        // prettier-ignore
        const [arms, legs] = [[[0, 0], [0, 100], [0, 200]], [[-190, 60], [-190, 190], [-310, 190]]].map((joints) =>
            [-10, 10].map((x) => positionShape(createShape(joints), { x, y: 0 }, heading)),
        );

        expect(readChild({ arms, legs })).toEqual({ name: 'crawling', heading });
    });
});

test.each([
    ['jumping', 'flung wide', [85, 95]],
    ['running', 'close to the body', [15, 5]],
])('reads %s for a child with one foot raised and the arms %s', (expected, _, armAngles) => {
    const arms = [-1, 1].map((side) => positionShape(bendLimb({ x: 65, y: 0 }, armAngles, 100), ORIGIN, side));
    const legs = [createLegs([-10, -75])[0], createLegs([35, 5])[1]];

    expect(readChild({ arms, legs, isSkin: ({ x }) => Math.abs(x) > 90 }).name).toBe(expected);
});
