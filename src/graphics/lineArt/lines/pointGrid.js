const CELL_SIZE = 16;

/** A spatial index of points in an area of `width` by `height` working pixels. */
export function createPointGrid({ width, height }, initialCells = null) {
    const columnCount = Math.floor(width / CELL_SIZE) + 1;
    const cells = initialCells ?? new Array(columnCount * (Math.floor(height / CELL_SIZE) + 1)).fill(null);
    const getCell = (value, limit) => ((value < 0 ? 0 : value > limit ? limit : value) / CELL_SIZE) | 0;

    function addPoint(point) {
        (cells[getCell(point.y, height) * columnCount + getCell(point.x, width)] ??= []).push(point);
    }

    /** Returns up to `maxCount` of the points within `radius`. */
    function findPoints({ x, y }, radius, maxCount = Infinity) {
        const radiusSquare = radius * radius;
        const points = [];
        const firstColumn = getCell(x - radius, width);
        const lastColumn = getCell(x + radius, width);
        for (let row = getCell(y - radius, height), lastRow = getCell(y + radius, height); row <= lastRow; row += 1) {
            for (let column = firstColumn; column <= lastColumn; column += 1) {
                const cell = cells[row * columnCount + column];
                for (let index = 0, count = cell === null ? 0 : cell.length; index < count; index += 1) {
                    const point = cell[index];
                    const dx = point.x - x;
                    const dy = point.y - y;
                    if (dx * dx + dy * dy < radiusSquare && points.push(point) === maxCount) {
                        return points;
                    }
                }
            }
        }
        return points;
    }

    const copyCells = () => cells.map((cell) => cell && cell.slice());
    const createCopy = () => createPointGrid({ width, height }, copyCells());

    return { addPoint, findPoints, createCopy };
}
