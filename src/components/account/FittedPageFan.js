import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PageFan from '../PageFan';

const FAN_ASPECT_RATIO = 1.6;
const MAX_FAN_HEIGHT = 380;
// Keeps the content below the fan clear of the backdrop's raspberry diagonal.
const MIN_WINDOW_FRACTION = 0.24;

/** The largest PageFan that fits the free space of a column. */
export default function FittedPageFan() {
    const minHeight = useWindowDimensions().height * MIN_WINDOW_FRACTION;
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
