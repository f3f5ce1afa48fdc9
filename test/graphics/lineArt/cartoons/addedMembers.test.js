import * as fc from 'fast-check';
import { arrangeFamily } from '../../../../src/graphics/lineArt/cartoons/arrangeFamily';
import { BREEDS } from '../../../../src/graphics/subject/classes/breeds';
import { LOOK_LABELS } from '../../../../src/utilities/create/looks';
import { BLANK_RENDERER, countShapes, createResults } from './people/childSteps';

const RABBIT = { breed: BREEDS.rabbit, center: { x: 1800, y: 1800 }, size: 100 };
const CHILD = createResults();

const arrangeLooks = (looks, picture) =>
    arrangeFamily({ ...CHILD, picture: { ...CHILD.picture, ...picture, looks } }, BLANK_RENDERER);

test.each(['person', 'pet'])('draws an added %s to the right of the child', (addedKind) => {
    const [child, added] = arrangeLooks([{}, { addedKind }]).faces.sort(
        (first, second) => first.space.origin.x - second.space.origin.x,
    );

    expect(added.space.origin.x - child.space.origin.x).toBeGreaterThan(100 * child.space.scale);
});

test('lists the added members after those of the photo, in the order of their looks', () => {
    const { looks } = arrangeLooks([{}, {}, { addedKind: 'pet' }, { addedKind: 'person', age: 'adult' }], {
        animals: [RABBIT],
    });

    expect(looks).toMatchObject([
        { kind: 'person', age: 'child' },
        { kind: 'pet' },
        { kind: 'pet', breed: 'labrador' },
        { kind: 'person', age: 'adult' },
    ]);
});

test('adds a person to a pet that is alone', () => {
    expect(countShapes(arrangeLooks([{}, { addedKind: 'person' }], { faces: [], animals: [RABBIT] }))).toBe(2);
});

test('leaves out an added member who is hidden', () => {
    expect(arrangeLooks([{}, { addedKind: 'pet', isShown: false }]).silhouette).toEqual(arrangeLooks([]).silhouette);
});

test('adds nobody for a surplus look without addedKind', () => {
    expect(arrangeLooks([{}, { hair: 'bob' }]).looks).toHaveLength(1);
});

test('draws any added member with finite coordinates', () => {
    const names = ['addedKind', 'age', 'hair', 'activity', 'breed', 'posture'];
    const look = fc.record(
        Object.fromEntries(names.map((name) => [name, fc.constantFrom(...Object.keys(LOOK_LABELS[name]))])),
        { requiredKeys: ['addedKind'] },
    );

    fc.assert(
        fc.property(look, (addedLook) => {
            const points = arrangeLooks([{}, addedLook]).silhouette.flat();

            expect(points.length).toBeGreaterThan(0);
            expect(points.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
        }),
        { seed: 12, numRuns: 20 },
    );
});
