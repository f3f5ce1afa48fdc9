import { colord } from 'colord';
import { formatPdfPath } from './formatPdfPath';

const ROUND_CAPS_AND_JOINS = '1 J 1 j';

const formatNumbers = (values) => values.map((value) => Number(value.toFixed(5))).join(' ');

export function formatTransform(matrix) {
    return `${formatNumbers(matrix)} cm`;
}

function formatGray(color) {
    const { r, g, b } = colord(color).toRgb();
    // Printers render DeviceGray with black ink alone, and may mix an RGB gray from their colors.
    const gray = formatNumbers([(r + g + b) / (3 * 255)]);
    return `${gray} g ${gray} G`;
}

// An image fills the unit square with its first row at y = 1, and a layout's y axis points down.
function formatImage(name, { x, y, width, height }) {
    return `${formatTransform([width, 0, 0, -height, x, y + height])} /${name} Do`;
}

/** `embedImage(jpeg)` resolves to the image's resource name. */
async function formatLayer({ lineArt, placement, inkColor, paperColor, colorImage }, embedImage) {
    const { width, height, strokes, fills, shading } = lineArt;
    const rectangle = `0 0 ${formatNumbers([width, height])} re`;
    const operators = [
        formatTransform([placement.scale, 0, 0, placement.scale, placement.x, placement.y]),
        `${rectangle} W n`,
    ];
    if (colorImage) {
        operators.push(`q ${formatImage(await embedImage(colorImage), { x: 0, y: 0, width, height })} Q`);
    } else if (paperColor) {
        operators.push(`${formatGray(paperColor)} ${rectangle} f`);
    }
    if (shading) {
        const image = formatImage(await embedImage(shading.jpeg), shading.rect);
        operators.push(`q ${formatPdfPath(shading.clipPath)} W* n /Multiply gs ${image} Q`);
    }
    return [
        'q',
        ...operators,
        formatGray(inkColor),
        ...fills.map((path) => `${formatPdfPath(path)} f*`),
        ...strokes.map((stroke) => `${stroke.width} w ${formatPdfPath(stroke.path)} S`),
        'Q',
    ].join('\n');
}

/**
 * Adds a PrintLayout to `pdf` as a form XObject and resolves to its reference. Each `colorImage` must be a JPEG.
 * The operators are written as uncompressed text, because without a JIT pdf-lib's `drawSvgPath` and deflate are
 * too slow.
 */
export async function embedLayout(pdf, { width, height, layers }) {
    const imageReferences = {};
    async function embedImage(jpeg) {
        const name = `Image${Object.keys(imageReferences).length}`;
        imageReferences[name] = (await pdf.embedJpg(jpeg)).ref;
        return name;
    }

    const operators = [ROUND_CAPS_AND_JOINS];
    for (const layer of layers) {
        operators.push(await formatLayer(layer, embedImage));
    }
    const form = pdf.context.stream(operators.join('\n'), {
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [0, 0, width, height],
        Resources: { XObject: imageReferences, ExtGState: { Multiply: { BM: 'Multiply' } } },
    });
    return pdf.context.register(form);
}
