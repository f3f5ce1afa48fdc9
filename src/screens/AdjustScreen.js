import { useState } from 'react';
import { Keyboard } from 'react-native';
import AdjustControls from '../components/create/AdjustControls';
import AdjustToolbar from '../components/create/AdjustToolbar';
import CropEditor from '../components/create/CropEditor';
import DraftFailure from '../components/create/DraftFailure';
import DraftPreview from '../components/create/DraftPreview';
import HeaderButton from '../components/create/HeaderButton';
import LineEditor from '../components/create/LineEditor';
import EditorLayout from '../components/EditorLayout';
import Screen from '../components/Screen';
import { useConfirmDiscard } from '../hooks/create/useConfirmDiscard';
import { useDraftLineEditor } from '../hooks/create/useDraftLineEditor';
import { usePageDraft } from '../hooks/create/usePageDraft';
import { useSaveDraft } from '../hooks/create/useSaveDraft';
import { CREATE_PAGE_FAILURE } from '../hooks/pages/useCreatePage';
import { useAction } from '../hooks/useAction';
import { useBackHandler } from '../hooks/useBackHandler';
import { useChoiceSheet } from '../hooks/useChoiceSheet';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useWindowLayout } from '../styles/useWindowLayout';
import { applyFraming } from '../utilities/create/recipe';

const MIN_PREVIEW_HEIGHT = 244;

function getDiscardMessage({ isCameraShot, hasUnsavedWork, status }) {
    if (isCameraShot && status !== 'unreadable' && status !== 'tooLarge') {
        return 'The photo you just took will be lost.';
    }
    return hasUnsavedWork ? 'Your changes to this page will be lost.' : null;
}

/**
 * The params are `{ photo, isCameraShot }`, or `{ pageId }` to adjust a copy of a saved page. With `returnTo`, a route
 * name, saving goes back to that route with `replacement: { oldPageId, newPageId }` instead of opening Canvas.
 */
export default function AdjustScreen({ navigation, route }) {
    const { photo, isCameraShot, pageId, returnTo } = route.params;
    const draft = usePageDraft({ photo, pageId });
    const saveDraft = useSaveDraft();
    const confirmDiscard = useConfirmDiscard(getDiscardMessage({ ...draft, isCameraShot }));
    const showChoices = useChoiceSheet();
    const isKeyboardOpen = useIsKeyboardOpen();
    const { isNarrow } = useWindowLayout();
    const [selectedPanel, setSelectedPanel] = useState('style');
    const [editor, setEditor] = useState(null);
    const [isPhotoShown, setIsPhotoShown] = useState(false);
    const hasFailed = !['loading', 'ready'].includes(draft.status);

    async function saveAndContinue() {
        Keyboard.dismiss();
        setIsPhotoShown(false);
        const page = await saveDraft(draft.drafter, draft.recipe);
        if (returnTo) {
            navigation.popTo(returnTo, { replacement: { oldPageId: pageId, newPageId: page.id } }, { merge: true });
        } else {
            const [tabsRoute] = navigation.getState().routes;
            navigation.reset({ index: 1, routes: [tabsRoute, { name: 'Canvas', params: { pageId: page.id } }] });
        }
    }
    const [savePage, { isPending: isSaving }] = useAction(saveAndContinue, { failureMessage: CREATE_PAGE_FAILURE });

    // Nothing changes or cancels the page while it is being saved.
    function updateRecipe(getChanges) {
        if (!isSaving) {
            draft.updateRecipe(getChanges);
            setIsPhotoShown(false);
        }
    }
    const leaveScreen = () => isSaving || confirmDiscard(navigation.goBack);
    const closeEditor = () => setEditor(null);
    // Edit lines handles Back itself.
    useBackHandler(hasFailed || editor !== 'lines', hasFailed || !editor ? leaveScreen : closeEditor);

    if (hasFailed) {
        return (
            <Screen title="Adjust" onBack={leaveScreen} isScrollable>
                <DraftFailure
                    status={draft.status}
                    onRetry={draft.retryConversion}
                    onChoosePhoto={() => confirmDiscard(() => navigation.popTo('Source'))}
                />
            </Screen>
        );
    }
    if (editor === 'crop') {
        return (
            <CropEditor
                image={draft.image}
                sourceLongEdge={Math.max(
                    photo?.width ?? 0,
                    photo?.height ?? 0,
                    draft.image.width(),
                    draft.image.height(),
                )}
                initialFraming={draft.recipe.framing}
                onApply={(framing) => {
                    updateRecipe((recipe) => applyFraming(recipe, framing));
                    closeEditor();
                }}
                onCancel={closeEditor}
            />
        );
    }
    if (editor === 'lines') {
        return <DraftLineEditor draft={draft} onClose={closeEditor} />;
    }

    const canUsePage = Boolean(draft.page) && !isSaving;
    const hasLooks = draft.page?.looks.length > 0;
    const panel = selectedPanel === 'look' && !hasLooks ? 'style' : selectedPanel;
    return (
        <EditorLayout
            title="Adjust"
            onBack={isSaving ? undefined : leaveScreen}
            action={
                <HeaderButton
                    label={returnTo ? 'Save' : 'Save and color'}
                    shortLabel={isNarrow && 'Save'}
                    isDisabled={!canUsePage}
                    onPress={savePage}
                />
            }
            preview={
                <DraftPreview
                    draft={draft}
                    isSaving={isSaving}
                    isPhotoShown={isPhotoShown}
                    onChangePhotoShown={setIsPhotoShown}
                    onUpdateRecipe={updateRecipe}
                />
            }
            minPreviewHeight={MIN_PREVIEW_HEIGHT}
            footer={
                !isKeyboardOpen && (
                    <AdjustToolbar
                        panel={panel}
                        hasLooks={hasLooks}
                        canOpenEditor={canUsePage}
                        onSelectPanel={setSelectedPanel}
                        onOpenEditor={setEditor}
                    />
                )
            }
        >
            <AdjustControls
                panel={panel}
                draft={draft}
                isDisabled={isSaving}
                onUpdateRecipe={updateRecipe}
                onShowChoices={showChoices}
            />
        </EditorLayout>
    );
}

// A component of its own, because its hooks need a drafted page.
function DraftLineEditor({ draft, onClose }) {
    const editorProps = useDraftLineEditor(draft, onClose);
    return (
        <LineEditor
            {...editorProps}
            progress={draft.isUpdating ? draft.progress : undefined}
            doneLabel="Done"
            onDone={onClose}
        />
    );
}
