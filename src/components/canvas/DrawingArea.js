import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '../../styles/theme';
import BrushSizePreview from './BrushSizePreview';
import PageLayers from './PageLayers';
import SelectionLayer from './SelectionLayer';

/** The page under `gesture`. The children float over it. */
export default function DrawingArea({ painting, pictures, viewport, tools, gesture, children }) {
    const { tool, selection, lassoPath } = tools;
    const layerProps = { pageRect: painting.bounds, pageTransform: viewport.pageTransform };

    return (
        <View style={styles.area}>
            <GestureDetector gesture={gesture}>
                <View
                    testID="coloring-canvas"
                    accessible
                    role="img"
                    aria-label="Coloring page"
                    collapsable={false}
                    onLayout={({ nativeEvent }) => viewport.setViewSize(nativeEvent.layout)}
                    style={styles.area}
                >
                    <PageLayers
                        {...layerProps}
                        paperColor={painting.paperColor}
                        pictures={pictures}
                        isMoving={viewport.isMoving}
                    />
                    {(tool === 'lasso' || selection) && (
                        <SelectionLayer {...layerProps} selection={selection} lassoPath={lassoPath} />
                    )}
                </View>
            </GestureDetector>
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>
                <BrushSizePreview
                    diameter={tools.previewDiameter}
                    opacity={tools.previewOpacity}
                    pageTransform={viewport.pageTransform}
                />
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1 },
    overlay: { padding: spacing.md, pointerEvents: 'box-none' },
});
