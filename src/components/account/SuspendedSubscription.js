import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { APP_STORES } from '../../utilities/account/appStores';
import Button from '../Button';
import StateView from '../StateView';

const WORDING_BY_REASON = {
    'on-hold': {
        title: 'Your subscription is on hold',
        getAdvice: (storeName) => `Your last payment didn’t go through. Fix it in ${storeName} to get Premium back.`,
        actionLabel: 'Fix payment',
    },
    paused: {
        title: 'Your subscription is paused',
        getAdvice: (storeName) => `Resume it in ${storeName} whenever you’re ready to color again.`,
        actionLabel: 'Resume subscription',
    },
};

/** Shown in place of the plans, because the store would bill a new plan as well as the one that can resume. */
export default function SuspendedSubscription({ suspension, onOpenUrl }) {
    const { title, getAdvice, actionLabel } = WORDING_BY_REASON[suspension.reason];
    const { storeName, manageUrl } = APP_STORES[suspension.store];

    return (
        <>
            <StateView
                title={title}
                message={`${getAdvice(storeName)} Your pages are safe on this device.`}
                style={styles.explanation}
            />
            <Button label={actionLabel} icon="open-in-new" onPress={() => onOpenUrl(manageUrl)} />
        </>
    );
}

const styles = StyleSheet.create({
    explanation: { paddingHorizontal: spacing.xs },
});
