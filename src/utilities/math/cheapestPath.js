/**
 * Viterbi search through `costs`, a list of equally long rows. Returns one column index per row, such that the sum of
 * their costs plus `getStepCost(rowIndex)` per column of sideways movement is least.
 */
export function findCheapestPath(costs, getStepCost) {
    const columnCount = costs[0].length;
    const totals = new Float32Array(columnCount);
    const origins = costs.map((row, rowIndex) => {
        const stepCost = getStepCost(rowIndex);
        const rowOrigins = new Uint8Array(columnCount);
        for (let column = 1; column < columnCount; column += 1) {
            const total = totals[column - 1] + stepCost;
            if (total < totals[column]) {
                totals[column] = total;
                rowOrigins[column] = rowOrigins[column - 1];
            } else {
                rowOrigins[column] = column;
            }
        }
        for (let column = columnCount - 1; column >= 0; column -= 1) {
            const total = totals[column] + stepCost;
            if (column > 0 && total < totals[column - 1]) {
                totals[column - 1] = total;
                rowOrigins[column - 1] = rowOrigins[column];
            }
            totals[column] += row[column];
        }
        return rowOrigins;
    });

    const path = [totals.indexOf(Math.min(...totals))];
    for (let rowIndex = costs.length - 1; rowIndex > 0; rowIndex -= 1) {
        path.push(origins[rowIndex][path[path.length - 1]]);
    }
    return path.reverse();
}
