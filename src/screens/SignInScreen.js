import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import CodeForm from '../components/account/CodeForm';
import EmailForm from '../components/account/EmailForm';
import FittedPageFan from '../components/account/FittedPageFan';
import LegalLinks from '../components/account/LegalLinks';
import NoticeBanner from '../components/account/NoticeBanner';
import ProviderButtons from '../components/account/ProviderButtons';
import SentMailHeading from '../components/account/SentMailHeading';
import AppText from '../components/AppText';
import Backdrop from '../components/Backdrop';
import Card from '../components/Card';
import { useExternalLinks } from '../hooks/account/useExternalLinks';
import { useSignIn } from '../hooks/account/useSignIn';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { sizes, spacing } from '../styles/theme';

// Of the window height. It keeps the wordmark below the backdrop's raspberry diagonal.
const MIN_FAN_FRACTION = 0.2;

function Wordmark() {
    return (
        <>
            <AppText role="heading" variant="display" isCentered maxFontSizeMultiplier={sizes.maxBarFontScale}>
                Linnet
            </AppText>
            <AppText isCentered>Turn any photo into a coloring page</AppText>
        </>
    );
}

export default function SignInScreen({ route }) {
    const signIn = useSignIn(route.params);
    const { openTerms, openPrivacy } = useExternalLinks();
    const isKeyboardOpen = useIsKeyboardOpen();
    const windowHeight = useWindowDimensions().height;
    const insets = useSafeAreaInsets();
    const { email, isAwaitingCode, runningAction } = signIn;

    return (
        <Backdrop>
            <KeyboardAvoidingView behavior="padding" style={styles.screen}>
                <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
                    <ScrollView
                        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                    >
                        {!isKeyboardOpen && (
                            <View style={styles.branding}>
                                <FittedPageFan minHeight={windowHeight * MIN_FAN_FRACTION} />
                                {!isAwaitingCode && <Wordmark />}
                            </View>
                        )}
                        <Card style={styles.card}>
                            {isAwaitingCode && <SentMailHeading email={email} />}
                            <NoticeBanner notice={signIn.notice} onRetry={signIn.retryAction} />
                            {isAwaitingCode ? (
                                <CodeForm
                                    runningAction={runningAction}
                                    onEdit={signIn.clearNotice}
                                    onSubmit={signIn.redeemCode}
                                    onResend={signIn.resendLink}
                                    onChangeEmail={signIn.changeEmail}
                                />
                            ) : (
                                <>
                                    <EmailForm
                                        defaultEmail={email}
                                        canEnterCode={signIn.canEnterCode}
                                        runningAction={runningAction}
                                        onEdit={signIn.clearNotice}
                                        onSubmit={signIn.requestLink}
                                        onEnterCode={signIn.enterCode}
                                    />
                                    <ProviderButtons
                                        providers={signIn.providers}
                                        runningAction={runningAction}
                                        onSelect={signIn.signInWithProvider}
                                    />
                                    <LegalLinks onOpenTerms={openTerms} onOpenPrivacy={openPrivacy} />
                                </>
                            )}
                        </Card>
                    </ScrollView>
                </SafeAreaView>
            </KeyboardAvoidingView>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
    branding: { flexGrow: 1, gap: spacing.xs },
    card: { width: '100%', maxWidth: sizes.sidePanelWidth, alignSelf: 'center', gap: spacing.md, padding: spacing.xl },
});
