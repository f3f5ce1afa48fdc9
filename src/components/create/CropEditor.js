import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPhotoSize } from '../../graphics/editing/photoTransform';
import { getRasterSize } from '../../graphics/page/pageSize';
import { colors, spacing } from '../../styles/theme';
import {
    DEFAULT_FRAMING,
    getCenteredCrop,
    getCropViewport,
    getRotatedSize,
    rotateFraming,
} from '../../utilities/create/framing';
import AppText from '../AppText';
import AspectFitView from '../AspectFitView';
import EditorLayout from '../EditorLayout';
import CropFrame from './CropFrame';
import HeaderButton from './HeaderButton';
import PhotoView from './PhotoView';
import ToolbarButton from './ToolbarButton';

const PAGE_SHAPE = { width: 1, height: Math.SQRT2 };
const SQUARE_SHAPE = { width: 1, height: 1 };

/** `image` is the reduced photo, and `sourceLongEdge` the long edge of its file in pixels. */
export default function CropEditor({ image, sourceLongEdge, initialFraming, onApply, onCancel }) {
    const [framing, setFraming] = useState(initialFraming);
    // The view zooms to the crop, but holds still during a drag.
    const [dragViewport, setDragViewport] = useState(null);
    const { quarterTurns, crop } = framing;
    const viewport = dragViewport ?? getCropViewport(crop);
    const pixelSize = getRotatedSize(getRasterSize(getPhotoSize(image), sourceLongEdge), quarterTurns);
    const updateCrop = (getCrop) => setFraming((current) => ({ ...current, crop: getCrop(current.crop) }));
    const cropToShape = (shape) => updateCrop(() => getCenteredCrop(pixelSize, shape));

    const tools = [
        { label: 'Rotate', icon: 'rotate-right', onPress: () => setFraming(rotateFraming) },
        { label: 'Page', icon: 'crop-portrait', onPress: () => cropToShape(PAGE_SHAPE) },
        { label: 'Square', icon: 'crop-square', onPress: () => cropToShape(SQUARE_SHAPE) },
        { label: 'Original', icon: 'restore', onPress: () => setFraming(DEFAULT_FRAMING) },
    ];

    const preview = (
        <AspectFitView contentSize={pixelSize} style={styles.preview}>
            {(size) => (
                <View style={size}>
                    <PhotoView image={image} framing={{ quarterTurns, crop: viewport }} size={size} />
                    <CropFrame
                        size={size}
                        pixelSize={pixelSize}
                        viewport={viewport}
                        crop={crop}
                        onUpdateCrop={updateCrop}
                        onDragStart={() => setDragViewport(viewport)}
                        onDragEnd={() => setDragViewport(null)}
                    />
                </View>
            )}
        </AspectFitView>
    );

    return (
        <EditorLayout
            title="Crop"
            backIcon="close"
            backLabel="Cancel"
            onBack={onCancel}
            action={<HeaderButton label="Done" onPress={() => onApply(framing)} />}
            preview={preview}
            footer={
                <View style={styles.tools}>
                    {tools.map((tool) => (
                        <ToolbarButton key={tool.label} {...tool} />
                    ))}
                </View>
            }
        >
            <AppText variant="caption" color={colors.secondaryText} isCentered style={styles.hint}>
                Drag the corners to frame your subject.
            </AppText>
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    preview: { marginHorizontal: spacing.xxl, marginVertical: spacing.md },
    hint: { paddingVertical: spacing.xs },
    tools: { flexDirection: 'row' },
});
