import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';

function LegalLink({ label, onPress }) {
    return (
        <AppPressable role="link" onPress={onPress} style={styles.link}>
            <AppText variant="footnote" color={colors.secondaryText} style={styles.label}>
                {label}
            </AppText>
        </AppPressable>
    );
}

export default function LegalLinks({ onOpenTerms, onOpenPrivacy }) {
    return (
        <View style={styles.row}>
            <LegalLink label="Terms" onPress={onOpenTerms} />
            <LegalLink label="Privacy" onPress={onOpenPrivacy} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -spacing.sm },
    link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
    label: { textDecorationLine: 'underline' },
});
