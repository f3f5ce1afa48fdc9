// Writes the Tour's before and after: a sample photo, and the page that the app's pipeline draws at each preset.
import { copyFile, mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { convertPhoto } from '../../src/graphics/lineArt/convertPhoto.js';
import { encodePage } from '../../src/graphics/page/renderPage.js';
import { FILTER_PRESETS } from '../../src/utilities/create/filterPresets.js';
import { decodePhoto } from '../lineArt/decodePhoto.mjs';
import { loadSkia } from '../support/loadSkia.mjs';
import { createNodeInference } from '../support/nodeInference.js';

const PHOTO_PATH = 'dev/samples/cat.jpg';
const OUTPUT_DIRECTORY = 'assets/tour';
const PAGE_LONG_EDGE = 900;

const skia = await loadSkia();
const inference = createNodeInference();
const photo = await decodePhoto(skia, PHOTO_PATH);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await copyFile(PHOTO_PATH, `${OUTPUT_DIRECTORY}/photo.jpg`);
for (const [presetName, filter] of Object.entries(FILTER_PRESETS)) {
    const { lineArt, inferenceError } = await convertPhoto(skia, photo, { inference, filter });
    if (inferenceError) {
        throw inferenceError;
    }
    const outputPath = `${OUTPUT_DIRECTORY}/${presetName}.png`;
    const pngBytes = encodePage(skia, { lineArt }, { longEdge: PAGE_LONG_EDGE });
    await sharp(pngBytes).removeAlpha().toColorspace('b-w').toFile(outputPath);
    console.log(outputPath);
}
