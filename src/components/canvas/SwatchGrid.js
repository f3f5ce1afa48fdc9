import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';

export const COLUMN_COUNT = 6;

/** Lays its children out in six columns. Other props go to its View. */
export default function SwatchGrid({ children, ...viewProps }) {
    return (
        <View style={styles.grid} {...viewProps}>
            {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
    // Slightly less than a sixth, so that rounding never wraps the last column.
    cell: { width: '16.6%', minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
