import { SURROUNDINGS_SCALE } from '../pixels/surroundings';

/** Smaller shapes print as specks. Lengths are in pixels of the detail size. */
const MIN_EXTENT = 12;
/** A shape with less of its area away from the outlines only thickens or doubles them. */
const MIN_CLEAR_SHARE = 0.45;
/** The contour length of a plain stroke, relative to its extent. Branched and ragged shapes have more. */
const PLAIN_CONTOUR_RATIO = 2.8;
/** Above this mean rating, a stroke is as clear as it can be. */
const MAX_STROKE_RATING = 0.5;

/** The score that a shape needs at simplicity 0, and the largest number that is drawn. */
const MIN_STROKE_SCORE = 17;
const MAX_STROKE_COUNT = 26;
const MIN_FEATURE_SCORE = 1.3;
const MAX_FEATURE_COUNT = 40;
/** The byte of grain up to which a surface is smooth. A line in grass, fur or waves says less about the subject. */
const SMOOTH_GRAIN = 42;
/** Per unit of simplicity, the scores grow and the counts shrink by these factors. A simple face keeps its features. */
const STROKE_DECLINE = 2;
const FEATURE_DECLINE = 1.35;

/** The steps of the rays that test for enclosure. None points down, since a subject often runs off the bottom. */
const RAYS = [
    { dx: -12, dy: 0 },
    { dx: -12, dy: -4 },
    { dx: 0, dy: -12 },
    { dx: 12, dy: -4 },
    { dx: 12, dy: 0 },
];
/** Within this share of the way from the middle to the frame, a shape counts as subject without being enclosed. */
const CENTRAL_RADIUS = 0.3;
const BACKGROUND_WEIGHT = 0.7;

const getCenter = ({ bounds }) => ({ x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 });

function doesRayMeetOutline({ width, height, data }, startX, startY, { dx, dy }) {
    for (let x = startX, y = startY; x >= 0 && y >= 0 && x < width && y < height; x += dx, y += dy) {
        if (data[4 * ((y | 0) * width + (x | 0)) + 2] >= 128) {
            return true;
        }
    }
    return false;
}

/** Returns 1 for a shape on the subject, which is enclosed by outlines or central, and less in the background. */
function getSubjectWeight(shape, inkMap) {
    const { x, y } = getCenter(shape);
    const enclosure = RAYS.filter((ray) => doesRayMeetOutline(inkMap, x, y, ray)).length / RAYS.length;
    const centrality = 1 + CENTRAL_RADIUS - Math.hypot((2 * x) / inkMap.width - 1, (2 * y) / inkMap.height - 1);
    return Math.min(1, Math.max(enclosure, centrality, BACKGROUND_WEIGHT));
}

function getSmoothness(shape, { width, data }) {
    const { x, y } = getCenter(shape);
    const grain = data[4 * (Math.floor(y * SURROUNDINGS_SCALE) * width + Math.floor(x * SURROUNDINGS_SCALE)) + 1];
    return Math.min(1, SMOOTH_GRAIN / grain);
}

const getExtent = ({ bounds }) => Math.hypot(bounds.right - bounds.left, bounds.bottom - bounds.top);

/** High for a long, clear and plain line, such as a jaw, a fold or the edge of a petal. */
function scoreAsStroke(shape) {
    const extent = getExtent(shape);
    const plainness = Math.min(1, (PLAIN_CONTOUR_RATIO * extent) / shape.contours[0].length);
    return extent * Math.min(MAX_STROKE_RATING, shape.ratingSum / shape.area) * plainness * plainness;
}

/** High for a shape of any size that stands out, such as an eye or a nostril. */
function scoreAsFeature(shape) {
    return shape.saliencySum / Math.sqrt(shape.area);
}

function selectBest(shapes, { scoreShape, getWeight, minScore, maxCount }) {
    return shapes
        .filter((shape) => scoreShape(shape) > minScore)
        .map((shape) => ({ shape, score: scoreShape(shape) * getWeight(shape) }))
        .filter(({ score }) => score > minScore)
        .sort((first, second) => second.score - first.score)
        .slice(0, maxCount)
        .map(({ shape }) => shape);
}

/** Returns the shapes worth drawing as `{ strokes, features }`. A shape can be in both lists. */
export function selectShapes(shapes, { inkMap, surroundingsMap }, simplicity) {
    const candidates = shapes.filter(
        (shape) => shape.clearArea > MIN_CLEAR_SHARE * shape.area && getExtent(shape) > MIN_EXTENT,
    );
    return {
        strokes: selectBest(candidates, {
            scoreShape: scoreAsStroke,
            getWeight: (shape) => getSubjectWeight(shape, inkMap) ** 2 * getSmoothness(shape, surroundingsMap) ** 2,
            minScore: MIN_STROKE_SCORE * STROKE_DECLINE ** simplicity,
            maxCount: MAX_STROKE_COUNT / STROKE_DECLINE ** simplicity,
        }),
        features: selectBest(candidates, {
            scoreShape: scoreAsFeature,
            // A line in the background may be a horizon or a wall, but a spot there is only a blot.
            getWeight: (shape) => getSubjectWeight(shape, inkMap) ** 3,
            minScore: MIN_FEATURE_SCORE * FEATURE_DECLINE ** simplicity,
            maxCount: MAX_FEATURE_COUNT / FEATURE_DECLINE ** simplicity,
        }),
    };
}
