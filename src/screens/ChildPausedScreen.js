import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Backdrop from '../components/Backdrop';
import ExitButton from '../components/child/ExitButton';
import Star from '../components/child/Star';
import { useChildLayout } from '../components/child/useChildLayout';
import { useExitChildMode } from '../hooks/child/useExitChildMode';
import { useBackHandler } from '../hooks/useBackHandler';
import { colors, sizes, spacing } from '../styles/theme';

/** Child mode without a session, without premium, or with an unreadable record. Its text is for the adult. */
export default function ChildPausedScreen() {
    const { controlSize } = useChildLayout();
    const exitChildMode = useExitChildMode();
    useBackHandler(true, () => {});

    return (
        <Backdrop>
            <SafeAreaView style={styles.screen}>
                <ExitButton color={colors.onPrimary} onExit={exitChildMode} style={styles.exitButton} />
                <View style={styles.content}>
                    <Star isAsleep size={3 * controlSize} />
                    <AppText role="heading" variant="title" isCentered maxFontSizeMultiplier={sizes.maxBarFontScale}>
                        Let’s find a grown-up
                    </AppText>
                    <AppText isCentered maxFontSizeMultiplier={sizes.maxBarFontScale}>
                        {'Child mode is paused.\nTap the lock to go on.'}
                    </AppText>
                </View>
            </SafeAreaView>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, padding: spacing.sm },
    exitButton: { alignSelf: 'flex-end' },
    content: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
    },
});
