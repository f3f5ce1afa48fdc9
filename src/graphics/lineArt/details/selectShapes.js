import { getSmoothness, getSubjectWeight, isAlongFrame } from './shapeContext';

/** Smaller shapes print as specks. Lengths are in pixels of the detail size. */
const MIN_EXTENT = 12;
/** A shape with less of its area away from the outlines only thickens or doubles them. */
const MIN_CLEAR_SHARE = 0.45;
/** The contour length of a plain stroke, relative to its extent. Branched and ragged shapes have more. */
const PLAIN_CONTOUR_RATIO = 2.8;
/** The mean width of a plain stroke. Wider shapes are shadows. */
const PLAIN_WIDTH = 4.2;
/** Above this mean rating, a stroke is as clear as it can be. */
const MAX_STROKE_RATING = 0.5;

/** The score that a shape needs at simplicity 0, and the largest number that is drawn. */
const MIN_STROKE_SCORE = 850;
const MAX_STROKE_COUNT = 22;
const MIN_FEATURE_SCORE = 1.6;
const MAX_FEATURE_COUNT = 34;
/** Per unit of simplicity, the scores grow and the counts shrink by these factors. A simple face keeps its features. */
const STROKE_DECLINE = 2.2;
const FEATURE_DECLINE = 1.35;

const getExtent = ({ bounds }) => Math.hypot(bounds.right - bounds.left, bounds.bottom - bounds.top);

/** High for a long, clear and plain line, such as a jaw, a fold or the edge of a petal. */
function scoreAsStroke(shape) {
    const extent = getExtent(shape);
    const [outerContour] = shape.contours;
    const meanWidth = (2 * shape.area) / shape.contours.reduce((total, sides) => total + sides.length, 0);
    const plainness = Math.min(1, (PLAIN_CONTOUR_RATIO * extent) / outerContour.length, PLAIN_WIDTH / meanWidth);
    return (extent * plainness) ** 2 * Math.min(MAX_STROKE_RATING, shape.ratingSum / shape.area);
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
export function selectShapes(shapes, pixelMaps, simplicity) {
    const { inkMap, surroundingsMap } = pixelMaps;
    const candidates = shapes.filter(
        (shape) =>
            shape.clearArea > MIN_CLEAR_SHARE * shape.area &&
            getExtent(shape) > MIN_EXTENT &&
            !isAlongFrame(shape, inkMap),
    );
    return {
        strokes: selectBest(candidates, {
            scoreShape: scoreAsStroke,
            getWeight: (shape) => getSubjectWeight(shape, pixelMaps) ** 2 * getSmoothness(shape, surroundingsMap) ** 3,
            minScore: MIN_STROKE_SCORE * STROKE_DECLINE ** simplicity,
            maxCount: MAX_STROKE_COUNT / STROKE_DECLINE ** simplicity,
        }),
        features: selectBest(candidates, {
            scoreShape: scoreAsFeature,
            // A line in the background may be a horizon or a wall, but a spot there is only a blot.
            getWeight: (shape) => getSubjectWeight(shape, pixelMaps) ** 5,
            minScore: MIN_FEATURE_SCORE * FEATURE_DECLINE ** simplicity,
            maxCount: MAX_FEATURE_COUNT / FEATURE_DECLINE ** simplicity,
        }),
    };
}
