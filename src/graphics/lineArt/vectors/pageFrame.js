/** Returns the path data of the frame. It runs along the edge of the page, so the inner half of its stroke shows. */
export function formatFrame({ width, height }) {
    return `M0 0L${width} 0L${width} ${height}L0 ${height}Z`;
}
