import { DEFAULT_BOOK_TITLE } from '../../utilities/books/bookTitle';
import { composePage } from '../composition';
import { getDirection, interpolatePoints, resampleCurve } from '../drawing/curves';
import { transformPoints } from '../drawing/drawing';
import { formatLineArt } from '../drawing/formatLineArt';
import { createRoundedRectangle, insetBounds } from '../drawing/rectangles';
import { drawLettering } from '../lettering';
import { writeText } from '../print/worksheet/writeText';

// The title stands on a scalloped plaque, which takes the place of a photo's subject in a scene.
const PLAQUE_SIZE = { width: 1500, height: 1640 };
const PLAQUE_BOUNDS = insetBounds({ left: 0, top: 0, right: PLAQUE_SIZE.width, bottom: PLAQUE_SIZE.height }, 70);
const PLAQUE_RADIUS = 300;
const BORDER_WIDTH = 36;
const SCALLOP_WIDTH = 165;
const SCALLOP_DEPTH = 60;
const SCALLOP_POINT_COUNT = 14;
const TITLE_AREA = { left: 175, top: 230, right: 1325, bottom: 1160 };
const SIGNATURE_LINE = [
    { x: 380, y: 1420 },
    { x: 1120, y: 1420 },
];
const SIGNATURE_LABEL = { scale: 0.46, y: 1225 };
const NO_CUT_EDGES = { left: false, top: false, right: false, bottom: false };

/** Half an ellipse that bulges to the left of the way from `start` to `end`. */
function createScallop(start, end) {
    const direction = getDirection(start, end);
    return Array.from({ length: SCALLOP_POINT_COUNT }, (_, step) => {
        const angle = (Math.PI * step) / SCALLOP_POINT_COUNT;
        const { x, y } = interpolatePoints(start, end, (1 - Math.cos(angle)) / 2);
        const depth = SCALLOP_DEPTH * Math.sin(angle);
        return { x: x + direction.y * depth, y: y - direction.x * depth };
    });
}

// composePage reuses the scene while the silhouette is the same array, so typing a title redraws only the letters.
const SILHOUETTE = [
    resampleCurve(createRoundedRectangle(PLAQUE_BOUNDS, PLAQUE_RADIUS), SCALLOP_WIDTH, true).flatMap(
        (point, index, points) => createScallop(point, points[(index + 1) % points.length]),
    ),
];

function drawSignatureLine() {
    const { letters, width } = writeText('Colored by');
    const placement = { ...SIGNATURE_LABEL, x: (PLAQUE_SIZE.width - SIGNATURE_LABEL.scale * width) / 2 };
    const lines = [...letters.flat().map((points) => transformPoints(points, placement)), SIGNATURE_LINE];
    return lines.map((points) => ({ points, width: 6, isClosed: false }));
}

/** Returns the LineArt of a book's cover. A `title` without any letter of the font gives the default title. */
export function drawCover({ title, coverSceneId }) {
    const drawTitle = (text) => drawLettering(text, TITLE_AREA, { maxLineCount: 4, maxCapHeight: 420 });
    const border = createRoundedRectangle(insetBounds(PLAQUE_BOUNDS, BORDER_WIDTH), PLAQUE_RADIUS - BORDER_WIDTH);
    const strokes = [
        { points: SILHOUETTE[0], width: 14, isClosed: true },
        { points: border, width: 11, isClosed: true },
        ...(drawTitle(title) ?? drawTitle(DEFAULT_BOOK_TITLE)).ink.strokes,
        ...drawSignatureLine(),
    ];
    const figure = {
        drawing: { ...PLAQUE_SIZE, strokes, fills: [] },
        silhouette: SILHOUETTE,
        faceBounds: [TITLE_AREA],
        cutEdges: NO_CUT_EDGES,
        hasBackground: false,
    };
    return formatLineArt(composePage(figure, { sceneId: coverSceneId, orientation: 'portrait' }).drawing);
}
