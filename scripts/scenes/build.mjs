// npm run build:scenes -- [ID...]: writes each scene's lines and preview from its module in scenes/,
// and the contact sheet.
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { packScene } from './packScene.mjs';
import { renderPreview } from './renderPreview.mjs';

const allIds = readdirSync(new URL('scenes', import.meta.url)).map((fileName) => path.parse(fileName).name);
const requestedIds = process.argv.slice(2);

for (const id of requestedIds.length > 0 ? requestedIds : allIds) {
    console.log(`Drawing ${id}`);
    const { createScene } = await import(`./scenes/${id}.mjs`);
    writeFileSync(`assets/scenes/lines/${id}.json`, JSON.stringify(packScene(createScene)));
    writeFileSync(`assets/scenes/previews/${id}.png`, await renderPreview(id));
}

const previewPaths = allIds.map((id) => `assets/scenes/previews/${id}.png`);
await sharp(previewPaths, { join: { across: 5 } })
    .png({ palette: true, colors: 16, dither: 0 })
    .toFile('docs/images/scenes.png');
