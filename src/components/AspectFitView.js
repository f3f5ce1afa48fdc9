import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitSize } from '../utilities/fitSize';

/** Fills the free space and centers `children(size)`, where `size` is the largest fit of `contentSize`. */
export default function AspectFitView({ contentSize, children, style }) {
    const [bounds, setBounds] = useState({ width: 1, height: 1 });
    return (
        <View style={[styles.container, style]} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
            <View style={styles.content}>{children(fitSize(contentSize, bounds))}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    content: { position: 'absolute' },
});
