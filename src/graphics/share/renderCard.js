import { fitSize } from '../../utilities/fitSize';
import { formatContours } from '../drawing/formatLineArt';
import { drawLettering } from '../lettering';
import { drawLineArt } from '../page/drawLineArt';

// In pixels.
const CARD_SIZE = 1600;
const SIGNATURE_AREA = { left: 0, top: 1492, right: CARD_SIZE, bottom: 1534 };

// Lengths are in percent of the card's edge, and angles in degrees. These slots suit portrait pages; the last is the largest.
const SLOTS_BY_COUNT = {
    1: [{ x: 50, y: 47, width: 78, height: 78, angle: -3 }],
    2: [
        { x: 24.5, y: 41, width: 38, height: 54, angle: -6, arrow: { x: 42, y: 44, angle: 0 } },
        { x: 68, y: 47, width: 52, height: 76, angle: 3 },
    ],
    3: [
        { x: 21.5, y: 25.5, width: 32, height: 39, angle: -6, arrow: { x: 23, y: 45.5, angle: 90 } },
        { x: 23, y: 67, width: 32, height: 41, angle: 4, arrow: { x: 39.5, y: 72, angle: 0 } },
        { x: 68, y: 47, width: 53, height: 76, angle: 2 },
    ],
};
const BORDER = 1.1;
const CORNER_RADIUS = 1.2;
const ARROW_DISK = 'M-3.4 0a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0-6.8 0Z';
const ARROW = { path: 'M-1.4 0H1.4M0.2-1.3L1.5 0L0.2 1.3', width: 0.55 };

function transposeSlot({ x, y, width, height, angle, arrow }) {
    const transposedArrow = arrow && { x: arrow.y + 3, y: arrow.x - 2, angle: 90 - arrow.angle };
    return { x: y + 3, y: 0.94 * x, width: height, height: 0.95 * width, angle: -angle, arrow: transposedArrow };
}

function fillPath(skia, canvas, path, color) {
    drawLineArt(skia, canvas, { strokes: [], fills: [path] }, color);
}

function drawInSlot(canvas, { x, y, angle }, draw) {
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate(angle, 0, 0);
    draw();
    canvas.restore();
}

/** Draws `image` about the origin as a print with a white border and a soft shadow. */
function drawPanel({ Skia, BlurStyle, FilterMode, MipmapMode }, canvas, image, maxSize) {
    const source = { width: image.width(), height: image.height() };
    const { width, height } = fitSize(source, {
        width: maxSize.width - 2 * BORDER,
        height: maxSize.height - 2 * BORDER,
    });
    const createRect = (outset, offsetY = 0) =>
        Skia.XYWHRect(-width / 2 - outset, offsetY - height / 2 - outset, width + 2 * outset, height + 2 * outset);
    const [shadowPaint, paperPaint] = [Skia.Paint(), Skia.Paint()];
    shadowPaint.setColor(Skia.Color('rgba(52, 46, 55, 0.3)'));
    // A native mask filter has no `dispose`.
    shadowPaint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 1.2, true));
    paperPaint.setColor(Skia.Color('white'));

    canvas.drawRect(createRect(BORDER, 1), shadowPaint);
    canvas.drawRRect(Skia.RRectXY(createRect(BORDER), CORNER_RADIUS, CORNER_RADIUS), paperPaint);
    const sourceRect = Skia.XYWHRect(0, 0, source.width, source.height);
    canvas.drawImageRectOptions(image, sourceRect, createRect(0), FilterMode.Linear, MipmapMode.Linear);
    [shadowPaint, paperPaint].forEach((resource) => resource.dispose());
}

/**
 * Draws one to three SkImages, in the order in which the page came about, on a square of cut paper in the theme's
 * `colors`. Returns an SkImage that the caller disposes of.
 */
export function renderCard(skia, images, colors) {
    const page = images[images.length - 1];
    const portraitSlots = SLOTS_BY_COUNT[images.length];
    const slots = page.width() > page.height() ? portraitSlots.map(transposeSlot) : portraitSlots;
    const surface = skia.Skia.Surface.Make(CARD_SIZE, CARD_SIZE);
    const canvas = surface.getCanvas();

    canvas.clear(skia.Skia.Color(colors.accent));
    fillPath(skia, canvas, formatContours(drawLettering('Made with Linnet', SIGNATURE_AREA).contours), colors.text);
    canvas.scale(CARD_SIZE / 100, CARD_SIZE / 100);
    fillPath(skia, canvas, 'M0 0H70L0 52Z', colors.surface);
    fillPath(skia, canvas, 'M0 0H100V50L0 17Z', colors.primary);
    slots.forEach((slot, index) => drawInSlot(canvas, slot, () => drawPanel(skia, canvas, images[index], slot)));
    for (const { arrow } of slots.slice(0, -1)) {
        drawInSlot(canvas, arrow, () => {
            fillPath(skia, canvas, ARROW_DISK, colors.reward);
            drawLineArt(skia, canvas, { strokes: [ARROW], fills: [] }, colors.text);
        });
    }

    const card = surface.makeImageSnapshot();
    surface.dispose();
    return card;
}
