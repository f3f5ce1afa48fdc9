import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { createChildInference } from '../../../scripts/support/childInference';
import { createDrafter } from '../../../src/graphics/editing/drafter';
import { createConverter } from '../../../src/graphics/lineArt/createConverter';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { DEFAULT_RECIPE } from '../../../src/utilities/create/recipe';
import { createFakeConverter } from '../../fakes/fakeConverter';
import { realInference } from '../../support/realInference';

jest.mock('../../../src/graphics/lineArt/createConverter');

test('finds the boundaries of a child only once it is traced, and only the first time', async () => {
    createConverter.mockImplementation(createFakeConverter);
    const runModel = jest.fn(createChildInference(realInference).runModel);
    const image = decodeImage(skia, readFileSync('dev/samples/photo.jpg'));
    const drafter = createDrafter(skia, { image }, { inference: { runModel } });
    const runCounts = [];

    for (const isTraced of [false, true, false, true]) {
        await drafter.draftPage({ ...DEFAULT_RECIPE, isTraced });
        runCounts.push(runModel.mock.calls.filter(([modelName]) => modelName === 'boundaryDetector').length);
    }
    await drafter.dispose();

    expect(runCounts).toEqual([0, 1, 1, 1]);
}, 120_000);
