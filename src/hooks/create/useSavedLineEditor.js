import * as skia from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { formatLineArt } from '../../graphics/drawing/formatLineArt';
import { anchorLineEdit } from '../../graphics/editing/editAnchors';
import { encodeThumbnail } from '../../graphics/page/renderPage';
import { CREATE_PAGE_FAILURE } from '../pages/useCreatePage';
import { useAction } from '../useAction';
import { useStoreState } from '../useStoreState';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useEditHistory } from './useEditHistory';
import { useLineEditor } from './useLineEditor';

/** Edit lines for `page`, the resource of useEditablePage. Returns props for LineEditor. */
export function useSavedLineEditor(page, onClose) {
    const { isInverted, colorLayer, recipe, image } = page;
    const layout = recipe?.layout;
    const saveLineArt = useStoreState('pages', (state) => state.saveLineArt);
    const [edits, setEdits] = useState([]);
    const drawing = page.getDrawing(edits);
    const lineArt = useMemo(() => formatLineArt(drawing), [drawing]);
    const artwork = { lineArt, isInverted, colorLayer, image, layout };
    const confirmDiscard = useConfirmDiscard(edits.length > 0 && 'Your changes to the lines will be lost.');

    async function writeEdits() {
        const thumbnail = encodeThumbnail(skia, artwork);
        // The recipe gets the edits too, so that a copy of the page has them.
        const recipeEdits = recipe?.edits.concat(edits.map((edit) => anchorLineEdit(edit, layout)));
        await saveLineArt(page.id, { lineArt, thumbnail, recipe: recipe && { ...recipe, edits: recipeEdits } });
        onClose();
    }
    const [saveEdits, { isPending: isSaving }] = useAction(writeEdits, { failureMessage: CREATE_PAGE_FAILURE });

    const history = useEditHistory({
        lastEdit: edits.at(-1),
        onAdd: (edit) => setEdits((current) => [...current, edit]),
        onRemove: () => setEdits((current) => current.slice(0, -1)),
    });
    const onBack = () => isSaving || confirmDiscard(onClose);
    const editor = useLineEditor({ drawing, onEdit: history.addEdit, onUndo: history.undoEdit, onBack });

    return { ...editor, history, artwork, onBack, isSaving, onDone: edits.length > 0 ? saveEdits : onClose };
}
