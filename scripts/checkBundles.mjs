// npm run check:bundles: exports the release bundles, prints their sizes, and fails if they hold development code.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'output/bundles';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

const readJson = (path) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));

function formatTotalSize(paths) {
    const byteCount = paths.reduce((total, path) => total + statSync(`${OUTPUT_DIRECTORY}/${path}`).size, 0);
    return `${(byteCount / 1e6).toFixed(1)} MB`;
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
    console.log(
        `${platform}: bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assets.map(({ path }) => path))}`,
    );
}
