import { formatLineArtSvg } from '../../../src/graphics/print/pageSvg';
import { buildPrintDocument } from '../../../src/graphics/print/printDocument';
import { SQUARE_LINE_ART } from '../../support/sampleLineArt';

const MARKUP_TITLE = 'Zoë & </title><b>Rex</b>';
const ESCAPED_TITLE = '<title>Zoë &amp; &lt;/title&gt;&lt;b&gt;Rex&lt;/b&gt;</title>';

test('escapes the title of a print document', () => {
    const { html } = buildPrintDocument([{ lineArt: SQUARE_LINE_ART }], { title: MARKUP_TITLE, paper: 'a4' });

    expect(html).toContain(ESCAPED_TITLE);
});

test('escapes the title of an SVG file', () => {
    expect(formatLineArtSvg(SQUARE_LINE_ART, MARKUP_TITLE)).toContain(ESCAPED_TITLE);
});

test('writes the paths once for 28 copies', () => {
    const { html } = buildPrintDocument([{ lineArt: SQUARE_LINE_ART }], {
        title: 'Square',
        paper: 'a4',
        copyCount: 28,
    });

    expect(html.match(/<path /g)).toHaveLength(1);
});

test('writes the color image once for 28 copies', () => {
    const page = { lineArt: SQUARE_LINE_ART, colorImageUri: 'data:image/jpeg;base64,' };
    const { html } = buildPrintDocument([page], { title: 'Square', paper: 'a4', copyCount: 28 });

    expect(html.match(/<image /g)).toHaveLength(1);
});
