import * as skia from '@shopify/react-native-skia';
import { createDrafter } from '../../../src/graphics/editing/drafter';
import { createConverter } from '../../../src/graphics/lineArt/createConverter';
import { DEFAULT_RECIPE } from '../../../src/utilities/create/recipe';
import { createFakeConverter } from '../../fakes/fakeConverter';
import { createFakeInference } from '../../fakes/fakeInference';
import { paintImage } from '../../support/paintImage';

jest.mock('../../../src/graphics/lineArt/createConverter');

const FIGURE = [
    { color: 'red', circle: [80, 60, 20] },
    { color: 'red', circle: [80, 110, 36] },
];
const WHOLE_PHOTO_RECIPE = { ...DEFAULT_RECIPE, background: 'photo' };

let drafter;
let inference;
let onInferenceError;

beforeEach(async () => {
    createConverter.mockImplementation(createFakeConverter);
    inference = createFakeInference({ hasSubject: true });
    onInferenceError = jest.fn();
    const image = paintImage({ width: 200, height: 200, background: 'skyblue' }, FIGURE);
    drafter = createDrafter(skia, { image }, { inference, onInferenceError });
    await drafter.draftPage(DEFAULT_RECIPE);
    inference.runModel.mockClear();
});

afterEach(() => drafter.dispose());

test('gives the cut file the silhouette that is drawn, not that of the photo', async () => {
    const triangle = [
        { x: 900, y: 500 },
        { x: 1400, y: 2000 },
        { x: 400, y: 2000 },
    ];
    createConverter.mockImplementation((_, picture) => {
        const converter = createFakeConverter(skia, picture);
        return {
            ...converter,
            convert: async (filter) => ({ ...(await converter.convert(filter)), silhouette: [triangle] }),
        };
    });

    const { layout } = await drafter.draftPage({ ...DEFAULT_RECIPE, looks: [{}] });

    expect(layout.subjectRegion.flat()).toHaveLength(triangle.length);
});

test('looks at the background once, however often the user switches to the whole photo', async () => {
    for (const recipe of [WHOLE_PHOTO_RECIPE, DEFAULT_RECIPE, WHOLE_PHOTO_RECIPE]) {
        await drafter.draftPage(recipe);
    }

    expect(inference.runModel.mock.calls.map(([modelName]) => modelName)).toEqual(['boundaryDetector']);
});

test('still draws the whole photo if the model fails on its background, and reports the error', async () => {
    const error = new Error('Out of memory');
    inference.runModel.mockRejectedValue(error);

    const page = await drafter.draftPage(WHOLE_PHOTO_RECIPE);

    expect(page.hasBackground).toBe(true);
    expect(onInferenceError.mock.calls).toEqual([[error]]);
});
