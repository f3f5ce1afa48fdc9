import * as skia from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { recordPicture } from '../../graphics/skiaHelpers';

const { Canvas, Group, Picture } = skia;

/** A Skia node that shows what the memoized `draw(skia, canvas)` draws. */
export function RecordedPicture({ draw }) {
    const picture = useMemo(() => recordPicture(skia, (canvas) => draw(skia, canvas)), [draw]);
    return <Picture picture={picture} />;
}

/** A RecordedPicture of `contentSize`, scaled to a view of `size`. */
export default function PictureView({ draw, contentSize, size }) {
    return (
        <Canvas colorSpace="srgb" style={StyleSheet.flatten([styles.canvas, size])}>
            <Group transform={[{ scale: size.width / contentSize.width }]}>
                <RecordedPicture draw={draw} />
            </Group>
        </Canvas>
    );
}

const styles = StyleSheet.create({
    canvas: { pointerEvents: 'none' },
});
