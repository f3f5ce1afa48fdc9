import { styleHairEdge } from '../hair/styleHairEdge';
import { fitLine } from '../layout/fitLine';
import { joinEnds } from '../layout/lineLayout';
import { getLineLength, listEnds } from '../lines/line';
import { toPictureUnits, toWorkingPixels } from '../workingPixels';

// In working pixels.
const CLEARANCES = { hair: 9, body: 4.5 };
const MIN_LENGTH = 10;
const REACH = 36;
/** A shorter line that meets no other is a scrap. */
const MIN_FREE_LENGTH = 70;

function shapeOutline(line, part, results) {
    const { size } = results;
    const fitted = fitLine(line, part === 'hair' ? 'portrait' : 'organic');
    const points =
        part === 'hair' ? toWorkingPixels(styleHairEdge(toPictureUnits(fitted, size), results), size) : fitted;
    return points.map(({ x, y }) => ({ x, y, salience: 1 }));
}

/** Adds the outlines of hair and skin to `layout`, ahead of all other lines, and returns them. */
export function placePartOutlines(layout, results) {
    const lines = [];
    for (const { part, line } of results.partOutlines) {
        for (const piece of layout
            .cutLine(line, CLEARANCES[part])
            .filter((points) => getLineLength(points) > MIN_LENGTH)) {
            lines.push(shapeOutline(piece, part, results));
            layout.addLine(lines[lines.length - 1]);
        }
    }
    return lines;
}

/** Continues the `lines` of placePartOutlines to the lines around them. Returns them as strokes. */
export function joinPartOutlines(layout, lines) {
    return lines.flatMap((line) => {
        const targets = listEnds(line).map(
            (end, side) => layout.findTarget(line, side, REACH, 2) ?? layout.findNearest(end, REACH, line),
        );
        return targets.every(Boolean) || getLineLength(line) > MIN_FREE_LENGTH ? joinEnds(line, targets) : [];
    });
}
