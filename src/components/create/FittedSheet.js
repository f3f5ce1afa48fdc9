import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import AspectFitView from '../AspectFitView';

const PAPER_MARGIN = spacing.sm;

/** An AspectFitView that puts `children(size)` on a sheet of paper. */
export default function FittedSheet({ contentSize, children }) {
    return (
        <AspectFitView contentSize={contentSize} style={styles.area}>
            {(size) => (
                <View style={size}>
                    <View style={styles.paper} />
                    {children(size)}
                </View>
            )}
        </AspectFitView>
    );
}

const styles = StyleSheet.create({
    area: { marginHorizontal: spacing.lg + PAPER_MARGIN, marginVertical: PAPER_MARGIN },
    paper: {
        position: 'absolute',
        inset: -PAPER_MARGIN,
        borderRadius: radii.paper,
        backgroundColor: colors.surface,
        ...shadows.paper,
    },
});
