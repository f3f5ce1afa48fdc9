import { Duplex, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { arrangePages, getPortraitMatrix, PAPER_SIZES } from '../../../utilities/print/sheetGeometry';
import { embedLayout, formatTransform } from './embedLayout';

// pdf-lib copies images byte by byte, so saving yields to the UI after this many objects.
const OBJECTS_PER_TICK = 16;

/** `forms` is the `{ reference, width, height }` of each page on the sheet. */
function addSheet(pdf, forms, paper) {
    const { width, height } = PAPER_SIZES[paper];
    const sheet = arrangePages(forms, paper);
    const { node } = pdf.addPage([width, height]);
    const operators = [formatTransform([1, 0, 0, -1, 0, height]), formatTransform(getPortraitMatrix(sheet))];
    forms.forEach(({ reference }, index) => {
        node.setXObject(PDFName.of(`Page${index}`), reference);
        operators.push(`q ${formatTransform(sheet.matrices[index])} /Page${index} Do Q`);
    });
    node.set(PDFName.Contents, pdf.context.register(pdf.context.stream(operators.join('\n'))));
}

/**
 * Resolves to the bytes of a PDF. `sheets` lists the page indexes on each sheet. `loadLayout(pageIndex)` is called once
 * per page, and all copies of the page share the result.
 */
export async function writePdf({ title, paper, sheets, loadLayout }) {
    const pdf = await PDFDocument.create();
    pdf.setTitle(title);
    pdf.setCreator('Linnet');
    pdf.catalog.getOrCreateViewerPreferences().setDuplex(Duplex.Simplex);

    const forms = new Map();
    for (const pageIndex of new Set(sheets.flat())) {
        const layout = await loadLayout(pageIndex);
        forms.set(pageIndex, { reference: await embedLayout(pdf, layout), width: layout.width, height: layout.height });
    }
    for (const pageIndexes of sheets) {
        const sheetForms = pageIndexes.map((pageIndex) => forms.get(pageIndex));
        addSheet(pdf, sheetForms, paper);
    }
    return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
