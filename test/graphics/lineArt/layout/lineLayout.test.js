import { createLineLayout, joinEnds } from '../../../../src/graphics/lineArt/layout/lineLayout';
import { createLine, getEnds, SIZE } from '../lineSteps';

/** A layout with one horizontal line at y = 100. */
function createLayout() {
    const layout = createLineLayout({ size: SIZE, isInMask: () => true, isCleared: () => false });
    layout.addLine(createLine([0, 100], [198, 100]));
    return layout;
}

function joinLine(line) {
    const layout = createLayout();
    return joinEnds(
        line,
        [0, 1].map((side) => layout.findTarget(line, side, 15)),
    );
}

test('drops a line that doubles another', () => {
    expect(createLayout().cutLine(createLine([20, 103], [180, 103]), 5)).toEqual([]);
});

test('keeps a parallel line beyond the clearance', () => {
    const line = createLine([20, 107], [180, 107]);

    expect(createLayout().cutLine(line, 5)).toEqual([line]);
});

test('continues a line to the one that it stops short of', () => {
    const { line, isJoined } = joinLine(createLine([60, 20], [60, 90]));

    expect(getEnds(line)).toEqual([
        [60, 20],
        [60, 100],
    ]);
    expect(isJoined).toEqual([false, true]);
});

test('does not hook a line sideways to its neighbor', () => {
    expect(joinLine(createLine([20, 108], [180, 108])).isJoined).toEqual([false, false]);
});
