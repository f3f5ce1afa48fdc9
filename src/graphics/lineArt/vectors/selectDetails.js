import { createOccupancyGrid } from './occupancyGrid';

const ACCENT_SALIENCY = 1;
const ACCENT_GROWTH = 1.08;
const MAX_ACCENT_OVERLAP = 0.6;
const STROKE_SALIENCY = 0.7;
const STROKE_GROWTH = 1.12;
const MIN_STROKE_SCORE = 2.5;
const STROKE_COUNT = 70;

function findFreeRuns(points, grid) {
    const runs = [];
    let start = 0;
    for (let index = 0; index <= points.length; index += 1) {
        if (index === points.length || grid.isOccupied(points[index])) {
            if (index - start >= 5) {
                runs.push(points.slice(Math.max(0, start - 1), index + 1));
            }
            start = index + 1;
        }
    }
    return runs;
}

export function selectDetails({ strokes, accents, detailSize }, outlines, simplicity) {
    const grid = createOccupancyGrid(detailSize);
    outlines.forEach(grid.markLine);
    const selectedAccents = accents.filter(
        ({ saliency, contours, area }) =>
            saliency > ACCENT_SALIENCY * ACCENT_GROWTH ** simplicity &&
            (contours[0].length ** 2 / area < 45 ||
                contours[0].filter(grid.isOccupied).length < MAX_ACCENT_OVERLAP * contours[0].length),
    );
    const minSaliency = STROKE_SALIENCY * STROKE_GROWTH ** simplicity;
    const scoreStroke = (points) =>
        points.reduce((total, point) => total + Math.max(0, point.saliency - minSaliency), 0);
    const selectedStrokes = [];
    strokes
        .map((points) => ({ points, score: scoreStroke(points) }))
        .filter(({ score }) => score > MIN_STROKE_SCORE)
        .sort((first, second) => second.score - first.score)
        .forEach(({ points }) => {
            const runs = findFreeRuns(points, grid).filter((run) => scoreStroke(run) > MIN_STROKE_SCORE);
            runs.forEach(grid.markLine);
            selectedStrokes.push(...runs);
        });
    return { accents: selectedAccents, strokes: selectedStrokes.slice(0, STROKE_COUNT / 1.8 ** simplicity) };
}
