import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/theme';
import AppText from './AppText';

export default function LoadingView({ message, style }) {
    return (
        <View aria-busy style={[styles.loading, style]}>
            <ActivityIndicator size="large" color={colors.primary} />
            <AppText color={colors.secondaryText} isCentered>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
