// A dab shape is a dab with `rear`: only the part of its disc beyond `rear` radii along `angle` is drawn.
import { clamp } from '../../utilities/clamp';
import { getDistance } from '../drawing/curves';
import { createRect } from '../photo/rects';

const MIN_DAB_RADIUS = 1;
const UNIT_CIRCLE_BOUNDS = { x: -1, y: -1, width: 2, height: 2 };
// An outline is this many pixels larger than its shape, so that it holds every pixel that the shape touches.
const OUTLINE_MARGIN = 1.5;

/**
 * At full flow a smooth dab only raises the coverage to its own, which changes nothing behind the chord where it
 * meets the previous dab. Leaving that part out halves the pixels to shade.
 */
export function getDabShape(brush, dab, previousShape) {
    const radius = Math.max(dab.radius, MIN_DAB_RADIUS);
    const distance = previousShape ? getDistance(previousShape, dab) : 0;
    if (brush.tip !== 'smooth' || dab.flow < 1 || distance === 0) {
        return { ...dab, radius, rear: -1 };
    }
    const chordOffset = (Math.min(0, previousShape.radius ** 2 - radius ** 2) - distance ** 2) / (2 * distance);
    const angle = Math.atan2(dab.y - previousShape.y, dab.x - previousShape.x);
    return { ...dab, radius, angle, rear: clamp(chordOffset / radius, -1, 0) };
}

/** `paint` draws a dab of radius 1. */
export function drawDabShape(canvas, { x, y, radius, flow, angle, rear }, paint) {
    const halfSweepDegrees = (Math.acos(rear) * 180) / Math.PI;
    paint.setAlphaf(flow);
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate((angle * 180) / Math.PI, 0, 0);
    canvas.scale(radius, radius);
    canvas.drawArc(UNIT_CIRCLE_BOUNDS, -halfSweepDegrees, 2 * halfSweepDegrees, false, paint);
    canvas.restore();
}

/** Returns SVG path data for the front half of the disc, extended back to `rear`. */
export function getDabOutline({ x, y, radius, angle, rear }) {
    const extent = radius + OUTLINE_MARGIN;
    const back = rear * radius - OUTLINE_MARGIN;
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    const formatPoint = (along, across) =>
        `${(x + along * cosine - across * sine).toFixed(1)} ${(y + along * sine + across * cosine).toFixed(1)}`;
    const arcCommand = `A${extent.toFixed(1)} ${extent.toFixed(1)} 0 0 1 `;
    const front = `M${formatPoint(0, -extent)}${arcCommand}${formatPoint(extent, 0)}${arcCommand}${formatPoint(0, extent)}`;
    return rear === -1
        ? `${front}${arcCommand}${formatPoint(-extent, 0)}${arcCommand}${formatPoint(0, -extent)}Z`
        : `${front}L${formatPoint(back, extent)}L${formatPoint(back, -extent)}Z`;
}

export function getDabBounds({ x, y, radius }) {
    return createRect(Math.floor(x - radius), Math.floor(y - radius), Math.ceil(x + radius), Math.ceil(y + radius));
}
