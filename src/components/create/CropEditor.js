import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { getCenteredCrop, getRotatedSize, rotateFraming } from '../../utilities/create/framing';
import { PAPER_SIZES } from '../../utilities/print/printJob';
import AppText from '../AppText';
import AspectFitView from '../AspectFitView';
import Button from '../Button';
import EditorLayout from '../EditorLayout';
import LabeledIconButton from '../LabeledIconButton';
import CropFrame from './CropFrame';

/** `photo` is the unframed photo, as `{ uri, width, height }`. */
export default function CropEditor({ photo, initialFraming, hasErasures, onApply, onCancel }) {
    const [framing, setFraming] = useState(initialFraming);
    const { quarterTurns, crop } = framing;
    const rotatedSize = getRotatedSize(photo, quarterTurns);
    const updateCrop = (getCrop) => setFraming((current) => ({ ...current, crop: getCrop(current.crop) }));
    const cropToShape = (shape) => updateCrop(() => getCenteredCrop(rotatedSize, shape));

    const tools = [
        { label: 'Rotate', icon: 'rotate-right', onPress: () => setFraming(rotateFraming) },
        { label: 'Original', icon: 'fit-to-screen-outline', onPress: () => cropToShape(rotatedSize) },
        { label: 'Page', icon: 'crop-portrait', onPress: () => cropToShape(PAPER_SIZES.a4) },
        { label: 'Square', icon: 'crop-square', onPress: () => cropToShape({ width: 1, height: 1 }) },
    ];

    const preview = (
        <AspectFitView contentSize={rotatedSize} style={styles.preview}>
            {(size) => (
                <View style={[styles.photoBounds, size]}>
                    <Image
                        source={photo.uri}
                        cachePolicy="none"
                        style={[
                            getRotatedSize(size, quarterTurns),
                            { transform: [{ rotate: `${quarterTurns * 90}deg` }] },
                        ]}
                    />
                    <CropFrame size={size} crop={crop} onUpdateCrop={updateCrop} />
                </View>
            )}
        </AspectFitView>
    );

    return (
        <EditorLayout
            title="Crop and rotate"
            backIcon="close"
            backLabel="Cancel"
            onBack={onCancel}
            preview={preview}
            footer={<Button label="Done" onPress={() => onApply(framing)} />}
        >
            <AppText variant="caption" color={colors.secondaryText} isCentered>
                {hasErasures
                    ? 'A new crop brings back the lines you cleaned up.'
                    : 'Drag the corners to frame your subject.'}
            </AppText>
            <View style={styles.tools}>
                {tools.map((tool) => (
                    <LabeledIconButton key={tool.label} style={styles.tool} {...tool} />
                ))}
            </View>
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    preview: { marginHorizontal: spacing.xxl, marginVertical: spacing.md },
    photoBounds: { alignItems: 'center', justifyContent: 'center' },
    tools: { flexDirection: 'row', marginTop: spacing.md, marginBottom: spacing.xs },
    tool: { flex: 1 },
});
