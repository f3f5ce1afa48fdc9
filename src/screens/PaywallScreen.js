import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ActionButton from '../components/account/ActionButton';
import FittedPageFan from '../components/account/FittedPageFan';
import LegalLinks from '../components/account/LegalLinks';
import NoticeBanner from '../components/account/NoticeBanner';
import PlanList from '../components/account/PlanList';
import PremiumBenefits from '../components/account/PremiumBenefits';
import StoreUnreachable from '../components/account/StoreUnreachable';
import SuspendedSubscription from '../components/account/SuspendedSubscription';
import AppText from '../components/AppText';
import Backdrop from '../components/Backdrop';
import IconButton from '../components/IconButton';
import LoadingView from '../components/LoadingView';
import Panel from '../components/Panel';
import TrialArtwork from '../components/tour/TrialArtwork';
import { useExternalLinks } from '../hooks/account/useExternalLinks';
import { usePaywall } from '../hooks/account/usePaywall';
import { useSupportMarker } from '../hooks/support/useSupportMarker';
import { useTrialImages } from '../hooks/tour/useTrialImages';
import { colors, sizes, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

const MIN_ARTWORK_HEIGHT = 92;

function RestoreButton({ paywall }) {
    return (
        <ActionButton
            action="restore"
            runningAction={paywall.runningAction}
            variant="text"
            label="Restore purchases"
            onPress={paywall.restorePurchases}
        />
    );
}

function Offer({ paywall }) {
    const { openTerms, openPrivacy } = useExternalLinks();
    const { isNarrow } = useWindowLayout();
    const { plans, runningAction, storeName } = paywall;

    return (
        <>
            <PremiumBenefits isCompact={isNarrow} />
            {paywall.isStoreUnreachable ? (
                <StoreUnreachable storeName={storeName} onRetry={paywall.reloadPlans} />
            ) : (
                <PlanList
                    plans={plans}
                    selectedPlanId={paywall.selectedPlanId}
                    isDisabled={runningAction !== null}
                    isCompact={isNarrow}
                    onSelect={paywall.selectPlan}
                />
            )}
            <NoticeBanner notice={paywall.notice} onRetry={paywall.retryAction} />
            {!paywall.isStoreUnreachable && (
                <ActionButton
                    action="purchase"
                    runningAction={runningAction}
                    isDisabled={!plans}
                    label="Subscribe"
                    onPress={paywall.purchasePlan}
                />
            )}
            <RestoreButton paywall={paywall} />
            <AppText variant="footnote" color={colors.secondaryText} isCentered>
                Renews automatically at the price shown, unless you cancel in {storeName} at least 24 hours before the
                period ends.
            </AppText>
            <LegalLinks onOpenTerms={openTerms} onOpenPrivacy={openPrivacy} />
        </>
    );
}

function PanelContent({ paywall }) {
    const { openUrl } = useExternalLinks();

    if (paywall.isChecking) {
        return <LoadingView message="Checking your subscription…" style={styles.checking} />;
    }
    if (paywall.suspension) {
        return (
            <>
                <SuspendedSubscription suspension={paywall.suspension} onOpenUrl={openUrl} />
                <NoticeBanner notice={paywall.notice} onRetry={paywall.retryAction} />
                <RestoreButton paywall={paywall} />
            </>
        );
    }
    return <Offer paywall={paywall} />;
}

export default function PaywallScreen({ navigation }) {
    const paywall = usePaywall();
    const supportMarker = useSupportMarker();
    const trialImages = useTrialImages();

    return (
        <Backdrop>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
                <ScrollView contentContainerStyle={styles.content} bounces={false}>
                    <View style={styles.artwork}>
                        {trialImages ? (
                            <TrialArtwork {...trialImages} style={styles.trialArtwork} />
                        ) : (
                            <FittedPageFan minHeight={MIN_ARTWORK_HEIGHT} />
                        )}
                        <IconButton
                            icon="cog"
                            label="Settings"
                            marker={supportMarker}
                            color={colors.onPrimary}
                            onPress={() => navigation.navigate('Settings')}
                            style={styles.settingsButton}
                        />
                    </View>
                    <Panel style={styles.panel}>
                        <PanelContent paywall={paywall} />
                    </Panel>
                </ScrollView>
            </SafeAreaView>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1 },
    artwork: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl, paddingBottom: spacing.md },
    trialArtwork: {
        minHeight: MIN_ARTWORK_HEIGHT + spacing.lg,
        marginTop: -spacing.xl,
        marginBottom: spacing.xs,
        marginHorizontal: sizes.touchTarget,
    },
    settingsButton: { position: 'absolute', top: spacing.xs, right: spacing.sm },
    panel: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
    checking: { minHeight: 240 },
});
