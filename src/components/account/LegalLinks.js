import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacities, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';

function LegalLink({ label, onPress }) {
    return (
        <Pressable role="link" onPress={onPress} style={({ pressed }) => [styles.link, pressed && styles.pressed]}>
            <AppText variant="footnote" color={colors.secondaryText} style={styles.label}>
                {label}
            </AppText>
        </Pressable>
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
    pressed: { opacity: opacities.pressed },
});
