import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import FitButton from '../canvas/FitButton';
import EditorLayout from '../EditorLayout';
import IconButton from '../IconButton';
import SliderRow from '../SliderRow';
import EraserOverlay from './EraserOverlay';
import LineArtLayer from './LineArtLayer';

/** `viewport` and `eraser` are the results of useViewport and useEraser. */
export default function CleanUpEditor({ lineArt, isInverted, viewport, eraser, canUndo, onUndo, onClose }) {
    const { pageTransform } = viewport;
    const { gesture, trailPath, diameter, setDiameter } = eraser;

    const preview = (
        <View style={styles.area}>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label="Your coloring page"
                    collapsable={false}
                    onLayout={({ nativeEvent }) => viewport.setViewSize(nativeEvent.layout)}
                    style={styles.page}
                >
                    <LineArtLayer lineArt={lineArt} isInverted={isInverted} pageTransform={pageTransform} />
                    <EraserOverlay trailPath={trailPath} diameter={diameter} pageTransform={pageTransform} />
                </View>
            </GestureDetector>
            {viewport.isZoomed && <FitButton onPress={viewport.fitPage} />}
        </View>
    );

    return (
        <EditorLayout
            title="Clean up"
            onBack={onClose}
            action={
                <IconButton icon="undo" label="Undo" color={colors.onPrimary} isDisabled={!canUndo} onPress={onUndo} />
            }
            preview={preview}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <AppText variant="caption" color={colors.secondaryText} isCentered>
                Rub over any lines you don’t want.{'\n'}Use two fingers to zoom and move.
            </AppText>
            <SliderRow label="Eraser size" value={diameter} minimum={8} maximum={64} onChange={setDiameter} />
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    // Cancels the padding of EditorLayout, because the viewport has a margin of its own.
    area: { flex: 1, marginVertical: -spacing.md },
    page: { flex: 1 },
});
