// A placed photo is `{ image, transform }`, where `transform` maps photo units to the units of the canvas.
import { FRAME_RADIUS } from '../composition/pageStyle';
import { formatContours } from '../drawing/formatLineArt';
import { createRoundedRectangle } from '../drawing/rectangles';
import { drawLineArt } from '../page/drawLineArt';
import { drawShading } from '../page/drawShading';
import { createEvenOddPath } from '../page/evenOddPath';
import { getPageColors } from '../page/pageColors';
import { getPhotoSize } from './photoTransform';

const FAINT_PHOTO_OPACITY = 0.25;
const REMOVED_AREA_COLOR = 'rgba(255, 255, 255, 0.72)';
const MASK_OUTLINE_WIDTH = 14;

function drawImage({ Skia, FilterMode, MipmapMode }, canvas, image, { size, opacity = 1 }) {
    const paint = Skia.Paint();
    paint.setAlphaf(opacity);
    const source = Skia.XYWHRect(0, 0, image.width(), image.height());
    const destination = Skia.XYWHRect(0, 0, size.width, size.height);
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear, paint);
    paint.dispose();
}

function drawPlacedPhoto(skia, canvas, { image, transform }, opacity) {
    canvas.save();
    canvas.translate(transform.x, transform.y);
    canvas.scale(transform.scale, transform.scale);
    canvas.rotate(90 * transform.quarterTurns, 0, 0);
    drawImage(skia, canvas, image, { size: getPhotoSize(image), opacity });
    canvas.restore();
}

function clipToRegion(skia, canvas, region) {
    const path = createEvenOddPath(skia, formatContours(region));
    canvas.clipPath(path, skia.ClipOp.Intersect, true);
    path.dispose();
}

/** Stays inside the frame, and on a decorated page inside the subject. */
function drawFaintPhoto(skia, canvas, { image, layout }) {
    canvas.save();
    clipToRegion(skia, canvas, [createRoundedRectangle(layout.frame, FRAME_RADIUS)]);
    if (layout.decorationKey !== null) {
        clipToRegion(skia, canvas, layout.subjectRegion);
    }
    drawPlacedPhoto(skia, canvas, { image, transform: layout.photoTransform }, FAINT_PHOTO_OPACITY);
    canvas.restore();
}

function drawPaper({ Skia, ClipOp }, canvas, { width, height }, color) {
    canvas.clipRect(Skia.XYWHRect(0, 0, width, height), ClipOp.Intersect, true);
    canvas.drawColor(Skia.Color(color));
}

/** Draws the part of a placed `photo` that lies within `size`. */
export function drawPhotoView(skia, canvas, { size, photo }) {
    drawPaper(skia, canvas, size, 'white');
    drawPlacedPhoto(skia, canvas, photo);
}

/** Draws a page in its own units. `colorLayer`, an SkImage, and `faintPhoto`, an `{ image, layout }`, are optional. */
export function drawPageView(skia, canvas, { lineArt, isInverted, colorLayer, faintPhoto }) {
    const { paper, ink } = getPageColors(isInverted);
    drawPaper(skia, canvas, lineArt, paper);
    if (colorLayer) {
        drawImage(skia, canvas, colorLayer, { size: lineArt });
    }
    if (faintPhoto) {
        drawFaintPhoto(skia, canvas, faintPhoto);
    }
    drawShading(skia, canvas, lineArt);
    drawLineArt(skia, canvas, lineArt, ink);
}

/** Draws a placed `photo` that is faded outside the contours of `silhouette`. */
export function drawMaskView(skia, canvas, { size, photo, silhouette, outlineColor }) {
    const silhouettePath = formatContours(silhouette);
    const removedArea = `M0 0H${size.width}V${size.height}H0Z${silhouettePath}`;
    const outlines = silhouette.length > 0 ? [{ path: silhouettePath, width: MASK_OUTLINE_WIDTH }] : [];
    drawPhotoView(skia, canvas, { size, photo });
    drawLineArt(skia, canvas, { strokes: [], fills: [removedArea] }, REMOVED_AREA_COLOR);
    drawLineArt(skia, canvas, { strokes: outlines, fills: [] }, outlineColor);
}
