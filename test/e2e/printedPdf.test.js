// Chromium converts the documents here, with the engine that Android's WebView uses for printToFileAsync.
import { readFileSync } from 'node:fs';
import { PDFDocument, PDFName } from 'pdf-lib';
import { launchBrowser } from '../../scripts/support/openApp';
import { buildPrintDocument } from '../../src/graphics/print/printDocument';

const PIXELS_PER_POINT = 96 / 72;
const PAGE_SIZES = { portrait: { width: 1754, height: 2480 }, landscape: { width: 2480, height: 1400 } };
const COLOR_IMAGE_URI = `data:image/jpeg;base64,${readFileSync('dev/samples/photo.jpg', 'base64')}`;

let browser;
beforeAll(async () => {
    browser = await launchBrowser();
});
afterAll(() => browser.close());

/** Loads a document whose one page is solid ink from edge to edge. */
async function loadDocument({ orientation = 'portrait', paper = 'a4', colorImageUri, copyCount }) {
    const { width, height } = PAGE_SIZES[orientation];
    const lineArt = { width, height, strokes: [], fills: [`M0 0H${width}V${height}H0Z`] };
    const document = buildPrintDocument([{ lineArt, colorImageUri }], { title: 'Ink', paper, copyCount });
    const viewport = { width: Math.round(document.width * PIXELS_PER_POINT), height: 1200 };
    const page = await browser.newPage({ viewport });
    await page.setContent(document.html);
    return page;
}

async function convertToPdf(options) {
    const page = await loadDocument(options);
    return PDFDocument.load(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
}

const isImage = (object) => object.dict?.get(PDFName.of('Subtype')) === PDFName.of('Image');

function countEmbeddedImages(pdf) {
    return pdf.context.enumerateIndirectObjects().filter(([, object]) => isImage(object)).length;
}

function countSheetImages({ doc, node }) {
    const references = node.normalizedEntries().XObject.values();
    return references.filter((reference) => isImage(doc.context.lookup(reference))).length;
}

describe.each([
    { paper: 'a4', orientation: 'portrait', width: 595, height: 842 },
    { paper: 'a4', orientation: 'landscape', width: 595, height: 842 },
    { paper: 'letter', orientation: 'portrait', width: 612, height: 792 },
    { paper: 'letter', orientation: 'landscape', width: 612, height: 792 },
])('a $orientation page on $paper', ({ paper, orientation, width, height }) => {
    test.each([1, 28])('gives exactly %i sheets of the paper size', async (copyCount) => {
        const pdf = await convertToPdf({ paper, orientation, copyCount });

        const sizes = pdf.getPages().map((page) => [Math.round(page.getWidth()), Math.round(page.getHeight())]);
        expect(sizes).toEqual(Array(copyCount).fill([width, height]));
    });

    test('reaches the 24 pt margin and crosses it nowhere', async () => {
        const page = await loadDocument({ paper, orientation });

        const bounds = await page.evaluate('document.querySelector("use").getBoundingClientRect().toJSON()');
        const [left, top, right, bottom] = ['left', 'top', 'right', 'bottom'].map(
            (edge) => bounds[edge] / PIXELS_PER_POINT,
        );
        expect(Math.min(left, top, width - right, height - bottom)).toBeCloseTo(24, 0);
    });
});

test('prints line art without any raster image', async () => {
    expect(countEmbeddedImages(await convertToPdf({}))).toBe(0);
});

describe('28 copies of a colored page', () => {
    let pdf;
    beforeAll(async () => {
        pdf = await convertToPdf({ colorImageUri: COLOR_IMAGE_URI, copyCount: 28 });
    });

    test('each draw one image', () => {
        expect(pdf.getPages().map(countSheetImages)).toEqual(Array(28).fill(1));
    });

    // The count is not always 1: Chromium sometimes loads the same data URI again, and then embeds it again.
    test('share their image data', () => {
        expect(countEmbeddedImages(pdf)).toBeLessThan(28 / 4);
    });
});
