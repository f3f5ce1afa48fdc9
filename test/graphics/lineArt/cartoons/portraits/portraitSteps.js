// dev/samples/photo.jpg shows a smiling woman with short hair and bangs, down to her chest.
import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { getStages } from '../../../../../src/graphics/lineArt/stages';
import { analyzePhoto } from '../../../../../src/graphics/subject/analyzePhoto';
import { createPicture } from '../../../../../src/graphics/subject/createPicture';
import { renderer } from '../../../../support/lineArtSteps';
import { realInference } from '../../../../support/realInference';

/** Resolves to the results of all stages for the sample photo. */
export async function loadSampleResults() {
    const image = skia.Skia.Image.MakeImageFromEncoded(skia.Skia.Data.fromBytes(readFileSync('dev/samples/photo.jpg')));
    const analysis = await analyzePhoto(skia, { image }, { inference: realInference, allowsCartoon: true });
    const results = { picture: createPicture(skia, analysis) };
    getStages(results.picture).pictureStages.forEach((runStage) => Object.assign(results, runStage(results, renderer)));
    return results;
}
