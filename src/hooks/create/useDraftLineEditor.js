import { anchorLineEdit, anchorToPhoto, isEditActive } from '../../graphics/editing/editAnchors';
import { isMaskEdit } from '../../utilities/create/editTools';
import { addEdit, removeEdit } from '../../utilities/create/recipe';
import { useEditHistory } from './useEditHistory';
import { useLineEditor } from './useLineEditor';

/** Edit lines for `draft`, a result of usePageDraft that has a page. Returns props for LineEditor. */
export function useDraftLineEditor({ page, recipe, image, updateRecipe }, onBack) {
    const { drawing, lineArt, layout, mask } = page;
    const history = useEditHistory({
        lastEdit: recipe.edits.findLast((edit) => isEditActive(edit, layout)),
        onAdd: (edit) => updateRecipe((current) => addEdit(current, edit)),
        onRemove: (edit) => updateRecipe((current) => removeEdit(current, edit)),
    });
    const anchorEdit = (edit) =>
        isMaskEdit(edit) ? anchorToPhoto(edit, mask.photoTransform) : anchorLineEdit(edit, layout);
    const editor = useLineEditor({
        drawing,
        maskSize: mask.size,
        onEdit: (edit) => history.addEdit(anchorEdit(edit)),
        onUndo: history.undoEdit,
        onBack,
    });
    const artwork = { lineArt, isInverted: recipe.filter.invert, image, layout, mask };

    return { ...editor, history, artwork, onBack };
}
