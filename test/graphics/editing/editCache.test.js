import * as fc from 'fast-check';
import { createEditCache } from '../../../src/graphics/editing/editCache';

const appendEdits = (text, edits) => text + edits.join('');

test('gives the result of applying all edits, after any earlier calls', () => {
    const editLists = fc.array(fc.array(fc.constantFrom('a', 'b'), { maxLength: 4 }));
    const isConsistent = (lists) => {
        const getDrawing = createEditCache('', appendEdits);
        return lists.every((edits) => getDrawing(edits) === edits.join(''));
    };

    fc.assert(fc.property(editLists, isConsistent), { seed: 1 });
});

test('applies only the edits that follow a known prefix', () => {
    const applyEdits = jest.fn(appendEdits);
    const getDrawing = createEditCache('', applyEdits);
    getDrawing(['a']);
    getDrawing(['a', 'b']);

    getDrawing(['a', 'c']);

    expect(applyEdits).toHaveBeenLastCalledWith('a', ['c']);
});
