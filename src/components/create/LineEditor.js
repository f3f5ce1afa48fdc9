import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { ALL_TOOLS, EDIT_TOOLS, LINE_TOOLS } from '../../utilities/create/editTools';
import FitButton from '../canvas/FitButton';
import EditorLayout from '../EditorLayout';
import CornerButton from './CornerButton';
import EditSurface from './EditSurface';
import EditToolOptions from './EditToolOptions';
import HeaderButton from './HeaderButton';
import ProgressCard from './ProgressCard';
import ToolbarButton from './ToolbarButton';

/**
 * `artwork` is `{ lineArt, isInverted }`, optionally with a `colorLayer`, the photo's `image` and `layout`, and
 * the subject's `mask`. `progress` is a number while the page is being drawn again.
 */
export default function LineEditor({
    artwork,
    tools,
    surface,
    history,
    progress,
    isSaving,
    doneLabel,
    onDone,
    onBack,
}) {
    const [isPhotoShown, setIsPhotoShown] = useState(Boolean(artwork.image) && !artwork.colorLayer);
    const { viewport } = surface;
    const canTogglePhoto = Boolean(artwork.image) && !EDIT_TOOLS[tools.tool].isMaskTool;

    const preview = (
        <View style={[styles.preview, isSaving && styles.locked]}>
            <EditSurface artwork={artwork} tool={tools.tool} surface={surface} isPhotoShown={isPhotoShown} />
            {canTogglePhoto && (
                <CornerButton icon="image-outline" label="Photo" isOn={isPhotoShown} onChange={setIsPhotoShown} />
            )}
            {viewport.isZoomed && <FitButton onPress={viewport.fitPage} />}
            {progress !== undefined && <ProgressCard label="Drawing your page…" progress={progress} />}
            {isSaving && <ProgressCard label="Saving your page…" progress={1} />}
        </View>
    );
    const toolbar = (
        <View role="radiogroup" aria-label="Tool" style={styles.toolbar}>
            {(artwork.mask ? ALL_TOOLS : LINE_TOOLS).map((tool) => (
                <ToolbarButton
                    key={tool}
                    icon={EDIT_TOOLS[tool].icon}
                    label={EDIT_TOOLS[tool].label}
                    role="radio"
                    aria-checked={tool === tools.tool}
                    isSelected={tool === tools.tool}
                    onPress={() => tools.setTool(tool)}
                />
            ))}
        </View>
    );

    return (
        <EditorLayout
            title="Edit lines"
            onBack={onBack}
            action={<HeaderButton label={doneLabel} isDisabled={isSaving} onPress={onDone} />}
            preview={preview}
            footer={toolbar}
        >
            <View style={isSaving && styles.locked}>
                <EditToolOptions tools={tools} history={history} />
            </View>
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    // Cancels the padding of EditorLayout, because the viewport has a margin of its own.
    preview: { flex: 1, marginVertical: -spacing.md },
    locked: { pointerEvents: 'none' },
    toolbar: { flexDirection: 'row' },
});
