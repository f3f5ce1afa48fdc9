import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import AppText from './AppText';

/** A visible label beside a control that has its own accessible label. */
export default function OptionRow({ label, variant, children, style }) {
    return (
        <View style={[styles.row, style]}>
            <AppText variant={variant} aria-hidden>
                {label}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
});
