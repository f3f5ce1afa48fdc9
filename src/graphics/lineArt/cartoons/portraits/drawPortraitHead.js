import { findBest, getRamp, interpolateValues } from '../../../../utilities/math/series';
import { getBounds, getDistance, interpolatePoints, resampleCurve, smoothCurve } from '../../../drawing/curves';
import { getLastPoint } from '../../../drawing/shapes';
import { createLayer, drawTemplate } from '../../layers';
import { drawFeatures, shapeFeatures } from './features';
import { drawCrop, drawCurls, drawScalp } from './hair/drawCurls';
import { drawLocks } from './hair/drawLocks';
import { outlineMass } from './hair/outlineMass';
import { outlineBareForehead } from './hair/scalp';

const TEMPLE_RADIUS = 8;
const HAIR_DRAWERS = { bald: drawScalp, cropped: drawCrop, curly: drawCurls };
/** The smooth hair, the brows and the chin of a stock head, which hats and tied hair are drawn for. */
const STOCK_HEAD = { halfWidth: 55, top: -73, browY: -21, chinY: 50 };

/**
 * Returns the function that moves a point of a stock head to the same position on a `head` with hair within `bounds`.
 */
function createStockFitter({ brow }, chin, { left, right, top }) {
    return ({ x, y }) => {
        const [stockEnd, end] = y < STOCK_HEAD.browY ? [STOCK_HEAD.top, top] : [STOCK_HEAD.chinY, chin.y];
        const middleX = interpolateValues((left + right) / 2, chin.x / 2, getRamp(y, -20, STOCK_HEAD.chinY));
        return {
            x: middleX + (x * (right - left)) / (2 * STOCK_HEAD.halfWidth),
            y: interpolateValues(brow.y, end, (y - STOCK_HEAD.browY) / (stockEnd - STOCK_HEAD.browY)),
        };
    };
}

const roundCurve = (points) => smoothCurve(resampleCurve(points, 1.5), 1.2);

/** Joins the `hairline` and the jaw without a corner at the temples. */
function outlineFace(hairline, { jaw, temples }) {
    const top = hairline.filter((point) => temples.every((temple) => getDistance(point, temple) > TEMPLE_RADIUS));
    const [left, right] = [top[0], getLastPoint(top)].map((end, index) =>
        interpolatePoints(temples[index], end, TEMPLE_RADIUS / getDistance(temples[index], end)),
    );
    return [...top, ...smoothCurve(resampleCurve([right, ...jaw, left], 3), 1.2)];
}

/** Returns the bare head of people/head/index.js for a person who has a `portrait`. */
export function drawPortraitHead({ portrait, likeness, outfit }) {
    const { head, hairdo } = portrait;
    const mass = outlineMass(head, hairdo);
    const { contour, hairline, lines } =
        outfit.hat === 'veil'
            ? { hairline: outlineBareForehead(head) }
            : (HAIR_DRAWERS[hairdo.front] ?? drawLocks)(mass, hairdo, head);
    const features = shapeFeatures(portrait, likeness);
    const { item: chin } = findBest(head.jaw, ({ y }) => y);
    const neckX = 0.6 * head.skull.x;
    const napeY = Math.min(...hairdo.falls.map((fall) => fall?.length ?? 0)) - 14;
    const drawEar = ({ rim, fold }) => createLayer(roundCurve(rim), { folds: [roundCurve(fold)] });
    return {
        face: createLayer(outlineFace(hairline, head)),
        ears: head.ears.filter((ear, index) => ear && !hairdo.falls[index]?.coversEar).map(drawEar),
        hair: contour ? [createLayer(contour, lines)] : [],
        nape: napeY > chin.y ? [drawTemplate({ edge: `M${neckX - 40} 0 h80 V${napeY} h-80` })] : [],
        marks: [],
        tie: hairdo.tie,
        neck: { x: neckX, y: chin.y },
        drawFeatures: (pen) => drawFeatures(features, pen),
        fitPoint: createStockFitter(head, chin, getBounds(mass.rims.flat())),
    };
}
