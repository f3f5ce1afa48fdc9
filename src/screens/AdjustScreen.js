import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import CleanUpEditor from '../components/create/CleanUpEditor';
import CropEditor from '../components/create/CropEditor';
import DraftFailure from '../components/create/DraftFailure';
import DraftPreview from '../components/create/DraftPreview';
import FilterControls from '../components/create/FilterControls';
import PreviewTools from '../components/create/PreviewTools';
import EditorLayout from '../components/EditorLayout';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import { useViewport } from '../hooks/canvas/useViewport';
import { useEraser } from '../hooks/create/useEraser';
import { usePageDraft } from '../hooks/create/usePageDraft';
import { usePhotoPreview } from '../hooks/create/usePhotoPreview';
import { useBackHandler } from '../hooks/useBackHandler';
import { useDialog } from '../hooks/useDialog';
import { colors, shadows, sizes, spacing } from '../styles/theme';
import { DEFAULT_FRAMING } from '../utilities/create/framing';

const MIN_PREVIEW_HEIGHT = 244;
const DISCARD_QUESTION = {
    title: 'Leave without saving?',
    message: 'Your crop and clean-up will be lost.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep editing',
    isDestructive: true,
};

export default function AdjustScreen({ navigation, route }) {
    const draft = usePageDraft(route.params.photo);
    const { lineArt, filter, framing, erasures } = draft;
    const { confirm } = useDialog();
    // One of: after, before, crop, cleanUp.
    const [view, setView] = useState('after');
    const [isHintDismissed, setIsHintDismissed] = useState(false);
    const photo = usePhotoPreview(draft.image, { before: framing, crop: DEFAULT_FRAMING }[view]);
    const showLineArt = () => setView('after');

    async function confirmDiscard(onDiscard) {
        const hasEdits = erasures.length > 0 || framing !== DEFAULT_FRAMING;
        if (!hasEdits || (await confirm(DISCARD_QUESTION))) {
            onDiscard();
        }
    }
    const leaveScreen = () => confirmDiscard(navigation.goBack);
    const chooseAnotherPhoto = () => confirmDiscard(() => navigation.popTo('Source'));
    useBackHandler(true, ['crop', 'cleanUp'].includes(view) ? showLineArt : leaveScreen);

    function applyFraming(nextFraming) {
        draft.changeFraming(nextFraming);
        showLineArt();
    }

    function retryConversion() {
        draft.retryConversion();
        showLineArt();
    }

    if (!['loading', 'ready'].includes(draft.status)) {
        return (
            <Screen title="Adjust" onBack={leaveScreen} isScrollable>
                <DraftFailure status={draft.status} onRetry={retryConversion} onChoosePhoto={chooseAnotherPhoto} />
            </Screen>
        );
    }
    if (view === 'crop') {
        return (
            <CropEditor
                photo={photo}
                initialFraming={framing}
                hasErasures={erasures.length > 0}
                onApply={applyFraming}
                onCancel={showLineArt}
            />
        );
    }
    if (view === 'cleanUp') {
        return (
            <ZoomableCleanUp
                lineArt={lineArt}
                isInverted={filter.invert}
                erasures={erasures}
                onChangeErasures={draft.setErasures}
                onClose={showLineArt}
            />
        );
    }

    const preview = (
        <PreviewTools view={view} canCleanUp={Boolean(lineArt)} onChangeView={setView}>
            <View style={styles.preview}>
                <DraftPreview photo={photo} lineArt={lineArt} isInverted={filter.invert} progress={draft.progress} />

                {draft.needsHint && !isHintDismissed && (
                    <Banner
                        tone="warning"
                        message="Photos with one clear subject work best."
                        onDismiss={() => setIsHintDismissed(true)}
                        maxFontSizeMultiplier={sizes.maxBarFontScale}
                        style={styles.hint}
                    />
                )}
            </View>
        </PreviewTools>
    );

    return (
        <EditorLayout
            title="Adjust"
            onBack={leaveScreen}
            action={
                <IconButton
                    icon="crop-rotate"
                    label="Crop and rotate"
                    color={colors.onPrimary}
                    isDisabled={!draft.image}
                    onPress={() => setView('crop')}
                />
            }
            preview={preview}
            minPreviewHeight={MIN_PREVIEW_HEIGHT}
            footer={
                <Button
                    label="Save and color"
                    isDisabled={!lineArt}
                    isLoading={draft.isSaving}
                    onPress={draft.savePage}
                />
            }
        >
            <FilterControls
                filter={filter}
                onChange={(nextFilter) => {
                    draft.setFilter(nextFilter);
                    showLineArt();
                }}
            />
        </EditorLayout>
    );
}

// A component of its own, because useViewport needs the size of the line art when it mounts.
function ZoomableCleanUp({ lineArt, isInverted, erasures, onChangeErasures, onClose }) {
    const viewport = useViewport({ width: lineArt.width, height: lineArt.height });
    const eraser = useEraser(viewport, (erasure) => onChangeErasures((current) => [...current, erasure]));

    return (
        <CleanUpEditor
            lineArt={lineArt}
            isInverted={isInverted}
            viewport={viewport}
            eraser={eraser}
            canUndo={erasures.length > 0}
            onUndo={() => onChangeErasures(erasures.slice(0, -1))}
            onClose={onClose}
        />
    );
}

const styles = StyleSheet.create({
    preview: { flex: 1 },
    hint: {
        position: 'absolute',
        bottom: spacing.md,
        alignSelf: 'center',
        width: '94%',
        maxWidth: sizes.sidePanelWidth,
        ...shadows.control,
    },
});
