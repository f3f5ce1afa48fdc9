/** The side of a cell, in pixels of the detail size. A line occupies its own cells and their eight neighbors. */
const CELL_SIZE = 4;

/** Records where lines already run, so that no second line is drawn alongside. */
export function createOccupancyGrid({ width, height }) {
    const stride = Math.ceil(width / CELL_SIZE) + 3;
    const cells = new Uint8Array(stride * (Math.ceil(height / CELL_SIZE) + 3));
    const getCell = ({ x, y }) => ((y / CELL_SIZE + 1) | 0) * stride + ((x / CELL_SIZE + 1) | 0);

    function markPoint(point) {
        const center = getCell(point);
        for (let cell = center - stride; cell <= center + stride; cell += stride) {
            cells[cell - 1] = cells[cell] = cells[cell + 1] = 1;
        }
    }

    return {
        markLine: (points) => points.forEach(markPoint),
        isOccupied: (point) => cells[getCell(point)] === 1,
    };
}
