// Converts each photo in a directory to a PNG page, with the app's pipeline and defaults.
import { mkdir, readdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { convertPhoto } from '../../src/graphics/lineArt/convertPhoto.js';
import { encodePage } from '../../src/graphics/page/renderPage.js';
import { FILTER_PRESETS } from '../../src/utilities/create/filterPresets.js';
import { loadSkia } from '../support/loadSkia.mjs';
import { createNodeInference } from '../support/nodeInference.js';
import { decodePhoto } from './decodePhoto.mjs';

const PRESET_NAMES = Object.keys(FILTER_PRESETS);
const BACKGROUNDS = ['auto', 'subject', 'photo'];
const USAGE = `Usage: npm run line-art -- INPUT_DIRECTORY OUTPUT_DIRECTORY [--preset ${PRESET_NAMES.join('|')}]
       [--background ${BACKGROUNDS.join('|')}] [--no-crop] [--traced] [--shading]`;

function parseCommandLine() {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            preset: { type: 'string', default: 'standard' },
            background: { type: 'string', default: 'auto' },
            'no-crop': { type: 'boolean', default: false },
            traced: { type: 'boolean', default: false },
            shading: { type: 'boolean', default: false },
        },
    });
    if (positionals.length !== 2 || !PRESET_NAMES.includes(values.preset) || !BACKGROUNDS.includes(values.background)) {
        throw new Error(USAGE);
    }
    // npm runs scripts in the project root, and INIT_CWD is the directory that the user typed the command in.
    const [inputDirectory, outputDirectory] = positionals.map((name) => path.resolve(process.env.INIT_CWD ?? '', name));
    const options = {
        filter: { ...FILTER_PRESETS[values.preset], hasShading: values.shading },
        background: values.background,
        isCropped: !values['no-crop'],
        isTraced: values.traced,
    };
    return { inputDirectory, outputDirectory, options };
}

async function listFileNames(directory) {
    const entries = await readdir(directory, { withFileTypes: true });
    return entries.filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.')).map((entry) => entry.name);
}

async function convertFile(skia, inputPath, outputPath, options) {
    const photo = await decodePhoto(skia, inputPath);
    const { lineArt, inferenceError } = await convertPhoto(skia, photo, options).finally(() => photo.image.dispose());
    if (inferenceError) {
        throw inferenceError;
    }
    await writeFile(outputPath, encodePage(skia, { lineArt }));
}

async function convertDirectory({ inputDirectory, outputDirectory, options }) {
    const fileNames = await listFileNames(inputDirectory);
    await mkdir(outputDirectory, { recursive: true });
    if ((await realpath(inputDirectory)) === (await realpath(outputDirectory))) {
        throw new Error('OUTPUT_DIRECTORY must differ from INPUT_DIRECTORY, whose PNG files it would overwrite');
    }
    const skia = await loadSkia();
    const inference = createNodeInference();
    const fileNamesByOutputPath = new Map();
    for (const fileName of fileNames.sort()) {
        const outputPath = path.join(outputDirectory, `${path.parse(fileName).name}.png`);
        try {
            if (fileNamesByOutputPath.has(outputPath)) {
                throw new Error(`its page would overwrite the page of ${fileNamesByOutputPath.get(outputPath)}`);
            }
            await convertFile(skia, path.join(inputDirectory, fileName), outputPath, { ...options, inference });
            fileNamesByOutputPath.set(outputPath, fileName);
            console.log(outputPath);
        } catch (error) {
            console.error(`Cannot convert ${fileName}: ${error.message}`);
            process.exitCode = 1;
        }
    }
}

try {
    await convertDirectory(parseCommandLine());
} catch (error) {
    console.error(error.message);
    process.exitCode = 2;
}
