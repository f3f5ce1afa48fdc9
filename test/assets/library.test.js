import { Resvg } from '@resvg/resvg-js';
import { readdirSync, readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { listLibraryItems } from '../../src/utilities/pages/library';

const WIDTH = 840;
const HEIGHT = 1188;
const MIN_COLORABLE_AREA = 100;
const ALL_ITEMS = listLibraryItems('all');

/** A library page's line art has only fills. */
function formatSvg({ width, height, fills }) {
    const paths = fills.map((path) => `<path fill-rule="evenodd" d="${path}"/>`);
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${paths.join('')}</svg>`;
}

function renderPixels(svg, height) {
    const options = { background: 'white', fitTo: { mode: 'height', value: height }, font: { loadSystemFonts: false } };
    return new Resvg(svg, options).render().pixels;
}

function hasLargeDifference(firstLevels, secondLevels) {
    return firstLevels.some((level, index) => level - secondLevels[index] > 200 || secondLevels[index] - level > 200);
}

function renderLuminance(svg) {
    const pixels = renderPixels(svg, HEIGHT);
    return new Uint8Array(WIDTH * HEIGHT).map((_, index) => pixels[index * 4]);
}

/** The pixel counts of the white regions in scan order, so the margin outside the frame is first. */
function measureRegions(luminance) {
    const isUnvisited = luminance.map((value) => value >= 128);
    const areas = [];
    for (let seed = isUnvisited.indexOf(1); seed >= 0; seed = isUnvisited.indexOf(1, seed)) {
        const stack = [seed];
        let area = 0;
        while (stack.length > 0) {
            const index = stack.pop();
            if (index >= 0 && isUnvisited[index]) {
                isUnvisited[index] = 0;
                area += 1;
                stack.push(index - WIDTH, index + WIDTH, index - 1, index + 1);
            }
        }
        areas.push(area);
    }
    return areas;
}

const pages = ALL_ITEMS.map((item) => {
    const luminance = renderLuminance(formatSvg(item.loadLineArt()));
    const [marginArea, ...areas] = measureRegions(luminance);
    const regionCount = areas.filter((area) => area >= MIN_COLORABLE_AREA).length;
    return { ...item, svg: readFileSync(`assets/library/${item.id}.svg`, 'utf8'), luminance, marginArea, regionCount };
});

test('lists each SVG file once', () => {
    const fileNames = readdirSync('assets/library').filter((name) => name.endsWith('.svg'));

    expect(ALL_ITEMS.map(({ id }) => `${id}.svg`).sort()).toEqual(fileNames.sort());
});

test.each(Object.entries({ letters: 26, animals: 8, characters: 5, food: 5, nature: 6, objects: 6, vehicles: 5 }))(
    'category %s has %i pages',
    (category, expectedCount) => {
        expect(listLibraryItems(category)).toHaveLength(expectedCount);
    },
);

test('at least 10 picture pages have 100 regions or more', () => {
    const intricatePages = pages.filter(({ category, regionCount }) => category !== 'letters' && regionCount >= 100);

    expect(intricatePages.length).toBeGreaterThanOrEqual(10);
});

const listIds = (predicate) => pages.filter(predicate).map(({ id }) => id);

test('the Intricate filter lists the pages with 150 regions or more', () => {
    expect(listLibraryItems('intricate').map(({ id }) => id)).toEqual(listIds(({ regionCount }) => regionCount >= 150));
});

test('no page has fewer than 15 colorable regions', () => {
    expect(listIds(({ regionCount }) => regionCount < 15)).toEqual([]);
});

test('no region leaks into the margin, which covers 11% of a page', () => {
    expect(listIds(({ marginArea }) => marginArea > 0.11 * WIDTH * HEIGHT)).toEqual([]);
});

test('no drawing has a text or image element', () => {
    expect(listIds(({ svg }) => /<(text|image)\b/.test(svg))).toEqual([]);
});

test('no line art is out of date with its drawing (npm run build:library)', () => {
    const isStale = ({ svg, luminance }) => hasLargeDifference(renderLuminance(svg), luminance);

    expect(listIds(isStale)).toEqual([]);
});

test('no thumbnail is out of date with its drawing (npm run build:library)', () => {
    const isStale = ({ id, svg }) => {
        const { height, data } = PNG.sync.read(readFileSync(`assets/library/thumbnails/${id}.png`));
        return hasLargeDifference(data, renderPixels(svg, height));
    };

    expect(listIds(isStale)).toEqual([]);
});
