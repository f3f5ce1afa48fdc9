// npm run check:bundles: exports the release bundles and prints their sizes. It fails if they hold development code or
// lack a model.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'output/bundles';
const MODEL_DIRECTORY = 'assets/models';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

const readJson = (path) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));

function formatTotalSize(paths) {
    const byteCount = paths.reduce((total, path) => total + statSync(`${OUTPUT_DIRECTORY}/${path}`).size, 0);
    return `${(byteCount / 1e6).toFixed(1)} MB`;
}

/** The export names each asset by its hash, so the models are found by their content. */
function findMissingModels(assets) {
    const bundledModels = assets
        .filter(({ ext }) => ext === 'onnx')
        .map(({ path }) => readFileSync(`${OUTPUT_DIRECTORY}/${path}`));
    return readdirSync(MODEL_DIRECTORY).filter((fileName) => {
        const model = readFileSync(`${MODEL_DIRECTORY}/${fileName}`);
        return fileName.endsWith('.onnx') && !bundledModels.some((bundledModel) => bundledModel.equals(model));
    });
}

execSync(`expo export -p android -p ios --source-maps --output-dir ${OUTPUT_DIRECTORY}`, { stdio: 'inherit' });

for (const [platform, { bundle, assets }] of Object.entries(readJson('metadata.json').fileMetadata)) {
    const { sources } = readJson(`${bundle}.map`);
    if (!sources.includes('/App.js')) {
        throw new Error(`The ${platform} source map does not list /App.js, so its paths cannot be checked`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
    }
    const missingModels = findMissingModels(assets);
    if (missingModels.length > 0) {
        throw new Error(`The ${platform} bundle lacks ${missingModels.join(', ')}`);
    }
    console.log(
        `${platform}: bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assets.map(({ path }) => path))}`,
    );
}
