// npm run line-art -- INPUT_DIRECTORY OUTPUT_DIRECTORY [--preset simple|standard|detailed]
import { mkdir, readdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { encodePage } from '../../src/graphics/page/renderPage.js';
import { FILTER_PRESETS } from '../../src/utilities/create/filterPresets.js';
import { loadSkia } from '../support/loadSkia.mjs';
import { convertPhoto } from './convertPhoto.mjs';
import { decodePhoto } from './decodePhoto.mjs';

const PRESET_NAMES = Object.keys(FILTER_PRESETS);
const USAGE = `Usage: npm run line-art -- INPUT_DIRECTORY OUTPUT_DIRECTORY [--preset ${PRESET_NAMES.join('|')}]`;

function parseCommandLine() {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { preset: { type: 'string', default: 'standard' } },
    });
    if (positionals.length !== 2 || !PRESET_NAMES.includes(values.preset)) {
        throw new Error(USAGE);
    }
    // npm runs scripts in the project root, and INIT_CWD is the directory that the user typed the command in.
    const [inputDirectory, outputDirectory] = positionals.map((name) => path.resolve(process.env.INIT_CWD ?? '', name));
    return { inputDirectory, outputDirectory, filter: FILTER_PRESETS[values.preset] };
}

async function listFileNames(directory) {
    const entries = await readdir(directory, { withFileTypes: true });
    return entries.filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.')).map((entry) => entry.name);
}

async function convertFile(skia, inputPath, outputPath, filter) {
    const image = await decodePhoto(skia, inputPath);
    try {
        await writeFile(outputPath, encodePage(skia, await convertPhoto(skia, image, filter)));
    } finally {
        image.dispose();
    }
}

async function convertDirectory({ inputDirectory, outputDirectory, filter }) {
    const fileNames = await listFileNames(inputDirectory);
    await mkdir(outputDirectory, { recursive: true });
    if ((await realpath(inputDirectory)) === (await realpath(outputDirectory))) {
        throw new Error('OUTPUT_DIRECTORY must differ from INPUT_DIRECTORY, whose PNG files it would overwrite');
    }
    const skia = await loadSkia();
    const fileNamesByOutputPath = new Map();
    for (const fileName of fileNames.sort()) {
        const outputPath = path.join(outputDirectory, `${path.parse(fileName).name}.png`);
        try {
            if (fileNamesByOutputPath.has(outputPath)) {
                throw new Error(`its page would overwrite the page of ${fileNamesByOutputPath.get(outputPath)}`);
            }
            await convertFile(skia, path.join(inputDirectory, fileName), outputPath, filter);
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
