import memoizeOne from 'memoize-one';
import { DEFAULT_BOOK_TITLE } from '../../utilities/books/bookTitle';
import { composePage } from '../composition';
import { loadSpacing } from '../composition/loadScene';
import { subtractFromInk, uniteContours } from '../drawing/clipping';
import { getDirection, interpolatePoints, resampleCurve } from '../drawing/curves';
import { transformPoints } from '../drawing/drawing';
import { formatLineArt } from '../drawing/formatLineArt';
import { createRoundedRectangle, insetBounds } from '../drawing/rectangles';
import { drawLettering } from '../lettering';
import { writeText } from '../print/worksheet/writeText';

// The title stands on a scalloped plaque, which takes the place of a photo's subject in a scene. Where the
// scene has a ground, a post lifts the plaque above the things that stand on it.
const PLAQUE_SIZE = { width: 1500, height: 1230 };
const PLAQUE_BOUNDS = insetBounds({ left: 0, top: 0, right: PLAQUE_SIZE.width, bottom: PLAQUE_SIZE.height }, 70);
const PLAQUE_RADIUS = 250;
const BORDER_WIDTH = 36;
const SCALLOP_WIDTH = 165;
const SCALLOP_DEPTH = 60;
const SCALLOP_POINT_COUNT = 14;
const TITLE_AREA = { left: 175, top: 185, right: 1325, bottom: 880 };
const SIGNATURE_LINE = [
    { x: 590, y: 1035 },
    { x: 1210, y: 1035 },
];
const SIGNATURE_LABEL = { scale: 0.44, x: 290, y: 991 };
const POST_BOUNDS = { left: 705, top: 1000, right: 795, bottom: 1690 };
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

const createOutline = (points, width) => ({ points, width, isClosed: true });

function drawSignatureLine() {
    const label = writeText('Colored by')
        .letters.flat()
        .map((points) => transformPoints(points, SIGNATURE_LABEL));
    return [...label, SIGNATURE_LINE].map((points) => ({ points, width: 6, isClosed: false }));
}

// composePage reuses the scene while the silhouette is the same array, so typing a title redraws only the letters.
const drawPlaque = memoizeOne((hasPost) => {
    const cusps = resampleCurve(createRoundedRectangle(PLAQUE_BOUNDS, PLAQUE_RADIUS), SCALLOP_WIDTH, true);
    const edge = cusps.flatMap((point, index) => createScallop(point, cusps[(index + 1) % cusps.length]));
    const border = createRoundedRectangle(insetBounds(PLAQUE_BOUNDS, BORDER_WIDTH), PLAQUE_RADIUS - BORDER_WIDTH);
    const postRegion = hasPost ? [createRoundedRectangle(POST_BOUNDS, BORDER_WIDTH)] : [];
    const post = subtractFromInk({ strokes: postRegion.map((points) => createOutline(points, 14)), fills: [] }, [edge]);
    return {
        strokes: [createOutline(edge, 14), createOutline(border, 11), ...post.strokes, ...drawSignatureLine()],
        silhouette: uniteContours([[edge], postRegion]),
    };
});

/** Returns the LineArt of a book's cover. A `title` without any letter of the font gives the default title. */
export function drawCover({ title, coverSceneId }) {
    const drawTitle = (text) => drawLettering(text, TITLE_AREA, { maxCapHeight: 420 });
    const { ink } = drawTitle(title) ?? drawTitle(DEFAULT_BOOK_TITLE);
    const { strokes, silhouette } = drawPlaque(loadSpacing(coverSceneId, 'portrait').isGrounded);
    const figure = {
        drawing: { ...PLAQUE_SIZE, strokes: [...strokes, ...ink.strokes], fills: ink.fills },
        silhouette,
        faceBounds: [],
        cutEdges: NO_CUT_EDGES,
        hasBackground: false,
    };
    return formatLineArt(composePage(figure, { sceneId: coverSceneId, orientation: 'portrait' }).drawing);
}
