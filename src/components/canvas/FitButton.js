import { StyleSheet } from 'react-native';
import { colors, shadows, spacing } from '../../styles/theme';
import IconButton from '../IconButton';

/** Resets the zoom. It floats in the bottom right corner of its parent. */
export default function FitButton({ onPress }) {
    return (
        <IconButton
            icon="arrow-collapse"
            label="Show whole page"
            color={colors.onPrimary}
            onPress={onPress}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: spacing.md,
        bottom: spacing.md,
        backgroundColor: colors.text,
        ...shadows.control,
    },
});
