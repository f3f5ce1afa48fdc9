import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import * as skia from '@shopify/react-native-skia';
import { renderPage } from '../../../src/graphics/page/renderPage';
import { createPrintLayout } from '../../../src/graphics/print/printLayout';
import { createJobPdf } from '../../../src/graphics/print/printOutput';
import { renderSheet } from '../../../src/graphics/print/renderSheet';
import { getLibraryItem } from '../../../src/utilities/pages/library';
import { DEFAULT_PRINT_OPTIONS } from '../../../src/utilities/print/printJob';
import { createRaster, readPdf } from '../../support/readPdf';
import { SQUARE_LINE_ART } from '../../support/sampleLineArt';
import { createSolidImage } from '../../support/solidImage';

const A4_OPTIONS = { ...DEFAULT_PRINT_OPTIONS, paper: 'a4' };
const RED_PAGE = { lineArt: SQUARE_LINE_ART, colorImage: createSolidImage('red').encodeToBytes() };
// This size fills A4 between the margins, at one unit per point.
const PRINTABLE_SIZE = { width: 547, height: 794 };

// The extra corner keeps PDFium from rounding the rectangle out to whole pixels.
const createSolidPage = (width, height) => ({
    lineArt: { width, height, strokes: [], fills: [`M0 0H${width}V${height}H0V1Z`] },
});
const SOLID_PAGES = { portrait: createSolidPage(1754, 2480), landscape: createSolidPage(2480, 1400) };

function createPdf(pages, options, title = 'Pages') {
    const sources = pages.map((page) => ({ load: async () => page }));
    return createJobPdf(skia, { title, sources, options: { ...A4_OPTIONS, ...options } }, async () => {});
}

async function printSheet(pages, options, scale) {
    return (await readPdf(await createPdf(pages, options))).renderSheet(0, scale);
}

async function countImages(bytes) {
    const objects = (await PDFDocument.load(bytes)).context.enumerateIndirectObjects();
    return objects.filter(([, object]) => object.dict?.get(PDFName.of('Subtype')) === PDFName.of('Image')).length;
}

/** The fraction of the SkImage `image` that differs visibly from `sheet`, on which it starts at `offset`. */
function getDifference(image, sheet, offset = 0) {
    const size = { width: image.width(), height: image.height() };
    const data = image.readPixels(0, 0, {
        ...size,
        colorType: skia.ColorType.RGBA_8888,
        alphaType: skia.AlphaType.Unpremul,
    });
    return createRaster({ ...size, data }).getPixelShare((pixel, x, y) =>
        sheet.getPixel(x + offset, y + offset).some((value, channel) => Math.abs(value - pixel[channel]) > 96),
    );
}

describe.each([
    { paper: 'a4', orientation: 'portrait', width: 595, height: 842 },
    { paper: 'a4', orientation: 'landscape', width: 595, height: 842 },
    { paper: 'letter', orientation: 'portrait', width: 612, height: 792 },
    { paper: 'letter', orientation: 'landscape', width: 612, height: 792 },
])('a $orientation page on $paper', ({ paper, orientation, width, height }) => {
    test('gives one portrait sheet of the paper size per copy', async () => {
        const pdf = await readPdf(await createPdf([SOLID_PAGES[orientation]], { paper, copyCount: 28 }));

        expect(pdf.sheetSizes).toEqual(Array(28).fill([width, height]));
    });

    test('reaches the 24 pt margin and crosses it nowhere', async () => {
        const sheet = await printSheet([SOLID_PAGES[orientation]], { paper });

        const { left, top, right, bottom } = sheet.getInkBounds();
        expect(Math.min(left, top, width - right, height - bottom)).toBe(24);
    });
});

test.each([
    ['a library page', { ...getLibraryItem('peacock').loadLineArt(), width: 547 * 8, height: 794 * 8 }],
    [
        'strokes of every curve type',
        {
            ...PRINTABLE_SIZE,
            strokes: [
                { path: 'M40 40Q400 60 200 300T100 500C300 400 500 700 300 740a60 60 0 1 1 120 0h40v-90', width: 9 },
            ],
            fills: ['M300 100H500V300H300ZM350 150H450V250H350Z'],
        },
    ],
])('prints %s as the app draws it', async (_, lineArt) => {
    const sheet = await printSheet([{ lineArt }]);

    expect(getDifference(renderPage(skia, { lineArt }, { longEdge: 794 }), sheet, 24)).toBeLessThan(0.0005);
});

test('prints a worksheet as the preview shows it', async () => {
    const page = { lineArt: getLibraryItem('letter-g').loadLineArt(), worksheet: { letter: 'G', word: 'giraffe' } };
    const preview = renderSheet(skia, [createPrintLayout(page, A4_OPTIONS)], 'a4');

    const sheet = await printSheet([page], {}, preview.height() / 842);

    expect(getDifference(preview, sheet)).toBeLessThan(0.0005);
});

describe('shading', () => {
    const shading = {
        jpeg: createSolidImage('#808080').encodeToBase64(skia.ImageFormat.JPEG, 100),
        rect: { x: 0, y: 0, ...PRINTABLE_SIZE },
        clipPath: 'M0 0H547V400H0Z',
    };
    const page = { ...RED_PAGE, lineArt: { ...PRINTABLE_SIZE, strokes: [], fills: [], shading } };

    test('is multiplied over the color', async () => {
        expect((await printSheet([page])).getPixel(300, 200)).toEqual([127, 0, 0]);
    });

    test('ends at its clip path', async () => {
        expect((await printSheet([page])).getPixel(300, 600)).toEqual([254, 0, 0]);
    });
});

test('cuts a stroke at the edge of its page', async () => {
    const lineArt = { ...PRINTABLE_SIZE, strokes: [{ path: 'M0 0H547V794H0Z', width: 28 }], fills: [] };

    expect((await printSheet([{ lineArt }])).getInkBounds()).toEqual({ left: 24, top: 24, right: 571, bottom: 818 });
});

test('keeps a landscape page upright when isPortraitOnly', async () => {
    const sheet = await printSheet([createSolidPage(547, 200)], { isPortraitOnly: true });

    expect(sheet.getInkBounds()).toEqual({ left: 24, top: 321, right: 571, bottom: 521 });
});

test('gives each of two pages one half of the sheet, with its own margins', async () => {
    const sheet = await printSheet([createSolidPage(373, 547), createSolidPage(547, 373)], { pagesPerSheet: 2 });

    expect(sheet.getBounds(([red], _x, y) => red === 0 && y < 421)).toEqual({
        left: 24,
        top: 24,
        right: 571,
        bottom: 397,
    });
    expect(sheet.getBounds(([red], _x, y) => red === 0 && y >= 421)).toEqual({
        left: 24,
        top: 445,
        right: 571,
        bottom: 818,
    });
});

test('prints line art without any raster image', async () => {
    expect(await countImages(await createPdf([{ lineArt: SQUARE_LINE_ART }]))).toBe(0);
});

test('embeds one image for 28 copies of a colored page', async () => {
    expect(await countImages(await createPdf([RED_PAGE], { copyCount: 28 }))).toBe(1);
});

test('keeps 28 copies of the three most detailed library pages under 1 MB', async () => {
    const pages = ['flower-mandala', 'sunflowers', 'night-owl'].map((id) => ({
        lineArt: getLibraryItem(id).loadLineArt(),
    }));

    expect((await createPdf(pages, { copyCount: 28 })).length).toBeLessThan(1_000_000);
});

test('keeps a title with PDF syntax as text', async () => {
    const bytes = await createPdf([RED_PAGE], {}, 'Zoë) >> \\ 猫');

    expect((await PDFDocument.load(bytes)).getTitle()).toBe('Zoë) >> \\ 猫');
});
