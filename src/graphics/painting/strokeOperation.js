import { TOOLS } from '../../utilities/canvas/canvasTools';
import { getDistance } from '../drawing/curves';
import { isInsideRect } from '../photo/rects';
import { getBrush, getBrushDiameter } from './brushes';

// A stroke that has run this many pixels in the margin is meant for the margin.
const MAX_LEAD_IN_LENGTH = 500;

/**
 * A brush stroke, as an operation of painting.js. With `staysInLines`, a coloring stroke is clipped to the shape where
 * it starts. One that starts beside the paper or in the margin is clipped to the first shape that it enters.
 */
export function beginStrokeOperation({ lineLayer, colorLayer, strokeRenderer, baseSnapshot }, settings, firstPoint) {
    const { tool, color, size, seed, selection } = settings;
    const { bounds, lineOverlap } = lineLayer;
    const brush = getBrush(settings);
    const stroke = { brush, color, diameter: getBrushDiameter(brush, size), seed, lineOverlap, selection };
    const leadInPoints = [firstPoint];
    let leadInLength = 0;
    let isSeekingShape = true;
    let rendering = null;

    function restartRendering(region) {
        rendering?.dispose();
        colorLayer.restoreSnapshot(baseSnapshot);
        rendering = strokeRenderer.beginStroke({ ...stroke, region }, baseSnapshot);
        leadInPoints.forEach(rendering.addPoint);
        isSeekingShape = region !== null && lineLayer.isMargin(region);
    }

    function seekShape(point) {
        const lastPoint = leadInPoints.at(-1);
        const regions = lineLayer.findCrossedRegions(lastPoint, point).map(({ region }) => region);
        const shape = regions.find((region) => !lineLayer.isMargin(region));
        leadInPoints.push(point);
        if (shape || (!rendering && regions.length > 0)) {
            restartRendering(shape ?? regions[0]);
        } else if (regions.length > 0) {
            leadInLength += getDistance(lastPoint, point);
            isSeekingShape = leadInLength < MAX_LEAD_IN_LENGTH;
        }
    }

    if (!settings.staysInLines || !TOOLS[tool].usesColor) {
        restartRendering(null);
    } else if (isInsideRect(bounds, firstPoint)) {
        const target = lineLayer.findRegion(firstPoint);
        if (target) {
            restartRendering(target.region);
        }
    }

    return {
        addPoint(point) {
            rendering?.addPoint(point);
            if (isSeekingShape) {
                seekShape(point);
            }
        },
        flush: () => rendering?.flush(),
        finish: () => rendering?.finish() ?? false,
        dispose: () => rendering?.dispose(),
    };
}
