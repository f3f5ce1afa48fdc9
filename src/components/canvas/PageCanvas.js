import { Canvas, Group } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

/** A transparent Skia canvas that fills its parent, in the color space of the saved page. Its children draw in page pixels. */
export default function PageCanvas({ pageTransform, children }) {
    const transform = useDerivedValue(() => {
        const { x, y, scale } = pageTransform.get();
        return [{ translateX: x }, { translateY: y }, { scale }];
    });

    return (
        <Canvas colorSpace="srgb" style={styles.canvas}>
            <Group transform={transform}>{children}</Group>
        </Canvas>
    );
}

const styles = StyleSheet.create({
    canvas: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
