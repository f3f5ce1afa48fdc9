import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PageFan from '../PageFan';

const FAN_ASPECT_RATIO = 1.6;
const MAX_FAN_HEIGHT = 380;

/** The largest PageFan that fits the free space of a column. */
export default function FittedPageFan({ minHeight }) {
    const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

    return (
        <View style={[styles.area, { minHeight }]} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
            <View style={[StyleSheet.absoluteFill, styles.centered]}>
                <PageFan height={Math.min(height, width / FAN_ASPECT_RATIO, MAX_FAN_HEIGHT)} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flexGrow: 1, alignSelf: 'stretch' },
    centered: { justifyContent: 'center' },
});
