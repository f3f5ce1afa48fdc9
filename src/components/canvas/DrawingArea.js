import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '../../styles/theme';
import PageLayers from './PageLayers';
import SelectionLayer from './SelectionLayer';

/** The page of `area`, the result of useDrawingArea. The children float over it; the other props are optional. */
export default function DrawingArea({ area, selection, lassoPath, children }) {
    const { painting, pictures, viewport, gesture } = area;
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
                    {(lassoPath || selection) && (
                        <SelectionLayer {...layerProps} selection={selection} lassoPath={lassoPath} />
                    )}
                </View>
            </GestureDetector>
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1 },
    overlay: { padding: spacing.md, pointerEvents: 'box-none' },
});
