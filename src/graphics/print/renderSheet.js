import { arrangePages } from '../../utilities/print/sheetGeometry';
import { decodeImage } from '../page/decodeImage';
import { drawLineArt } from '../page/drawLineArt';
import { drawShading } from '../page/drawShading';
import { getRasterSize } from '../page/pageSize';
import { PREVIEW_LONG_EDGE } from './previewImage';

function drawLayer(skia, canvas, { lineArt, placement, inkColor, paperColor, colorImage }) {
    const { Skia, ClipOp, FilterMode, MipmapMode } = skia;
    const rect = Skia.XYWHRect(0, 0, lineArt.width, lineArt.height);
    canvas.save();
    canvas.translate(placement.x, placement.y);
    canvas.scale(placement.scale, placement.scale);
    canvas.clipRect(rect, ClipOp.Intersect, true);
    if (paperColor) {
        canvas.drawColor(Skia.Color(paperColor));
    }
    if (colorImage) {
        const image = decodeImage(skia, colorImage);
        const source = Skia.XYWHRect(0, 0, image.width(), image.height());
        canvas.drawImageRectOptions(image, source, rect, FilterMode.Linear, MipmapMode.None);
        image.dispose();
    }
    drawShading(skia, canvas, lineArt);
    drawLineArt(skia, canvas, lineArt, inkColor);
    canvas.restore();
}

/** Draws the PrintLayouts of one sheet, upright, into an SkImage that the caller disposes of. */
export function renderSheet(skia, layouts, paper) {
    const sheet = arrangePages(layouts, paper);
    const { width, height } = getRasterSize(sheet, PREVIEW_LONG_EDGE);
    const surface = skia.Skia.Surface.Make(width, height);
    const canvas = surface.getCanvas();
    try {
        canvas.clear(skia.Skia.Color('white'));
        canvas.scale(width / sheet.width, height / sheet.height);
        sheet.matrices.forEach(([a, b, c, d, e, f], index) => {
            canvas.save();
            canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
            layouts[index].layers.forEach((layer) => drawLayer(skia, canvas, layer));
            canvas.restore();
        });
        return surface.makeImageSnapshot();
    } finally {
        surface.dispose();
    }
}
