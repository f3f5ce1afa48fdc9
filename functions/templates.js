import Mustache from 'mustache';
import { readFileSync } from 'node:fs';

const PUBLIC_DIRECTORY = new URL('./public/', import.meta.url);
const FONT_URL = new URL(import.meta.resolve('@fontsource-variable/dm-sans/files/dm-sans-latin-wght-normal.woff2'));

// There is no static file host, so pages embed their font and image.
const assets = {
    fontBase64: () => readFileSync(FONT_URL, 'base64'),
    pageFanBase64: () => readPublicFile('pageFan.webp', 'base64'),
};

/** Renders the Mustache template public/`fileName`. `{{> other.css}}` includes another file of that directory. */
export function renderTemplate(fileName, view) {
    return Mustache.render(readPublicFile(fileName), { ...assets, ...view }, readPublicFile);
}

function readPublicFile(fileName, encoding = 'utf8') {
    return readFileSync(new URL(fileName, PUBLIC_DIRECTORY), encoding);
}
