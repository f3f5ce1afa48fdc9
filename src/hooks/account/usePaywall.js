import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorNotice } from '../../utilities/account/accountNotices';
import { useAccountAction } from '../useAccountAction';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const NOTICES_BY_RESULT = {
    pending: {
        tone: 'warning',
        icon: 'clock-outline',
        message: 'Your purchase is waiting for approval. Premium starts once it goes through.',
    },
    cancelled: { tone: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
    'nothing-to-restore': { tone: 'info', message: 'We found no subscription to restore on this store account.' },
};

const UNCHECKED_NOTICE = {
    tone: 'warning',
    icon: 'wifi-off',
    message: 'We couldn’t check your subscription. Your pages are safe on this device.',
    canRetry: true,
};

export function usePaywall() {
    const { subscription } = useServices();
    const { entitlement, hasRefreshed, purchase, restore, refresh } = useStoreState('entitlement');
    const { runningAction, result, error, startAction, retryAction } = useAccountAction();
    const plansQuery = useQuery({
        queryKey: ['plans'],
        queryFn: () => subscription.getPlans(),
        networkMode: 'always',
        retry: false,
    });
    const [chosenPlanId, selectPlan] = useState(null);

    // The query's own refetchOnReconnect listens only to a browser's events.
    const isOnline = useIsOnline();
    const { refetch: refetchPlans } = plansQuery;
    useEffect(() => {
        if (isOnline) {
            refetchPlans();
        }
    }, [isOnline, refetchPlans]);

    const selectedPlanId = chosenPlanId ?? plansQuery.data?.[0].id;
    // The cache is absent or has run out, so this user may be a subscriber.
    const isUnchecked = entitlement?.isPremium !== false;

    function getNotice() {
        if (error) {
            return getErrorNotice(error, `That didn’t go through with ${subscription.storeName}.`);
        }
        return NOTICES_BY_RESULT[result] ?? (isUnchecked && !runningAction ? UNCHECKED_NOTICE : null);
    }

    return {
        isChecking: (isUnchecked && !hasRefreshed) || runningAction === 'refresh',
        storeName: subscription.storeName,
        plans: plansQuery.data,
        isStoreUnreachable: plansQuery.isLoadingError,
        reloadPlans: () => refetchPlans(),
        selectedPlanId,
        selectPlan,
        runningAction,
        notice: getNotice(),
        retryAction: error ? retryAction : () => startAction('refresh', refresh),
        purchasePlan: () => startAction('purchase', () => purchase(selectedPlanId)),
        restorePurchases: () => startAction('restore', restore),
    };
}
