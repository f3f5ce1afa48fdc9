import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../styles/theme';
import { useViewChange } from './DoubleTapGuard';
import Header from './Header';

/**
 * A Header above the children; other props go to the Header. `isScrollable` gives a padded, centered column that
 * clears the home bar. Without it, the children fill the screen and handle the bottom inset themselves.
 */
export default function Screen({ children, isScrollable, ...headerProps }) {
    const { bottom } = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    useViewChange();

    return (
        <View style={styles.screen}>
            <Header {...headerProps} />
            <SafeAreaView edges={['left', 'right']} style={styles.screen}>
                {isScrollable ? (
                    <ScrollView
                        contentContainerStyle={[styles.scrollContent, !isAboveTabBar && { paddingBottom: bottom }]}
                        keyboardShouldPersistTaps="handled"
                    >
                        <View style={styles.column}>{children}</View>
                    </ScrollView>
                ) : (
                    children
                )}
            </SafeAreaView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    scrollContent: { flexGrow: 1, alignItems: 'center' },
    column: { flexGrow: 1, width: '100%', maxWidth: sizes.contentWidth, padding: spacing.lg, gap: spacing.md },
});
