import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import ActionButton from './ActionButton';

const BUTTON_PROPS = {
    apple: { icon: 'apple', label: 'Continue with Apple' },
    google: { icon: 'google', label: 'Continue with Google' },
};

export default function ProviderButtons({ providers, runningAction, onSelect }) {
    return (
        <>
            <View style={styles.divider}>
                <View style={styles.line} />
                <AppText variant="caption" color={colors.secondaryText}>
                    or
                </AppText>
                <View style={styles.line} />
            </View>
            {providers.map((provider) => (
                <ActionButton
                    key={provider}
                    action={provider}
                    runningAction={runningAction}
                    variant="secondary"
                    onPress={() => onSelect(provider)}
                    {...BUTTON_PROPS[provider]}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
});
