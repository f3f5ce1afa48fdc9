import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';

/** PictureOptions in a row that opens scrolled to `initialOffsetX`, or in a grid beside the page of a tablet. */
export default function PictureOptionList({ label, initialOffsetX, children }) {
    const { isLandscape, isPhoneLandscape } = useWindowLayout();
    const [contentOffset] = useState({ x: initialOffsetX, y: 0 });
    const isGrid = isLandscape && !isPhoneLandscape;

    const options = (
        <View role="radiogroup" aria-label={label} style={[styles.row, isGrid && styles.grid]}>
            {children}
        </View>
    );
    if (isGrid) {
        return options;
    }
    return (
        <ScrollView
            horizontal
            contentOffset={contentOffset}
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
        >
            {options}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0 },
    row: { flexDirection: 'row', gap: spacing.sm },
    grid: { flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.md, marginBottom: spacing.md },
});
