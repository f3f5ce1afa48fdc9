import { createRoundedRectangle } from '../../../src/graphics/drawing/rectangles';
import { anchorLineEdit, placeLineEdits } from '../../../src/graphics/editing/editAnchors';

const GARDEN_LAYOUT = {
    photoTransform: { quarterTurns: 0, scale: 1, x: 0, y: 0 },
    subjectRegion: [createRoundedRectangle({ left: 400, top: 400, right: 800, bottom: 800 }, 0)],
    decorationKey: 'garden',
};
const SMALLER_SUBJECT_LAYOUT = { ...GARDEN_LAYOUT, photoTransform: { quarterTurns: 0, scale: 0.5, x: 100, y: 200 } };
const SUBJECT_EDIT = { tool: 'eraser', radius: 20, points: [{ x: 600, y: 600 }] };
const SCENE_EDIT = { tool: 'eraser', radius: 20, points: [{ x: 100, y: 100 }] };

const moveEdit = (edit, layout) => placeLineEdits([anchorLineEdit(edit, GARDEN_LAYOUT)], layout);

test('an edit on the subject follows the subject', () => {
    expect(moveEdit(SUBJECT_EDIT, SMALLER_SUBJECT_LAYOUT)).toMatchObject([
        { radius: 10, points: [{ x: 400, y: 500 }] },
    ]);
});

test('an edit on the scene stays in place when the subject moves', () => {
    expect(moveEdit(SCENE_EDIT, SMALLER_SUBJECT_LAYOUT)).toMatchObject([{ radius: 20, points: [{ x: 100, y: 100 }] }]);
});

test('an edit on the scene does not apply to another scene', () => {
    expect(moveEdit(SCENE_EDIT, { ...GARDEN_LAYOUT, decorationKey: 'space' })).toEqual([]);
});
