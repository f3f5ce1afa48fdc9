import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** `action` is an IconButton with `color={colors.onPrimary}` or a Button with `variant="header"`. */
export default function Header({ title, onBack, backIcon = 'arrow-left', backLabel = 'Back', action }) {
    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
            <View style={styles.row}>
                <View style={styles.leading}>
                    {onBack && (
                        <IconButton
                            icon={backIcon}
                            label={backLabel}
                            color={colors.onPrimary}
                            onPress={() => onBack()}
                        />
                    )}
                </View>
                <AppText
                    role="heading"
                    variant="heading"
                    color={colors.onPrimary}
                    numberOfLines={1}
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                    style={styles.title}
                >
                    {title}
                </AppText>
                <View style={styles.trailing}>{action}</View>
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    header: { backgroundColor: colors.primary, borderBottomWidth: sizes.track, borderBottomColor: colors.accent },
    row: { minHeight: sizes.headerRow, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
    leading: { flex: 1, minWidth: sizes.touchTarget, alignItems: 'flex-start' },
    title: { flexShrink: 1 },
    trailing: { flex: 1, minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
