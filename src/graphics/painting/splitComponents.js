import { findRoot } from '../../utilities/unionFind';
import { forEachRun } from './runSet';

/** Returns the 4-connected components of `runSet`, each as a run set. */
export function splitComponents(runSet) {
    const parents = linkOverlappingRuns(runSet.rows);
    const componentsByRoot = new Map();
    let runId = 0;
    forEachRun(runSet, (y, start, end) => {
        const root = findRoot(parents, runId);
        runId += 1;
        if (!componentsByRoot.has(root)) {
            componentsByRoot.set(root, { top: y, rows: [] });
        }
        const { top, rows } = componentsByRoot.get(root);
        if (y - top === rows.length) {
            rows.push([]);
        }
        rows[y - top].push(start, end);
    });
    return Array.from(componentsByRoot.values());
}

/** Returns a union-find forest over the runs, which are numbered in row-major order. */
function linkOverlappingRuns(rows) {
    const parents = [];
    let upperRow = [];
    rows.forEach((row) => {
        const firstUpperId = parents.length - upperRow.length / 2;
        let upperStartIndex = 0;
        for (let index = 0; index < row.length; index += 2) {
            const runId = parents.length;
            parents.push(runId);
            while (upperStartIndex < upperRow.length && upperRow[upperStartIndex + 1] <= row[index]) {
                upperStartIndex += 2;
            }
            let upperIndex = upperStartIndex;
            while (upperIndex < upperRow.length && upperRow[upperIndex] < row[index + 1]) {
                parents[findRoot(parents, runId)] = findRoot(parents, firstUpperId + upperIndex / 2);
                upperIndex += 2;
            }
        }
        upperRow = row;
    });
    return parents;
}
