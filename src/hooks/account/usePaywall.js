import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { findErrorNotice, getErrorNotice } from '../../utilities/account/accountNotices';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const NOTICES_BY_RESULT = {
    pending: {
        tone: 'warning',
        icon: 'clock-outline',
        message: 'Your purchase is waiting for approval. Premium starts once it goes through.',
    },
    cancelled: { tone: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
    suspended: { tone: 'info', message: 'Your subscription hasn’t restarted yet.' },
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
    const plansQuery = useQuery({
        queryKey: ['plans'],
        queryFn: () => subscription.getPlans(),
        networkMode: 'always',
        refetchOnReconnect: true,
    });
    const [chosenPlanId, selectPlan] = useState(null);

    const selectedPlanId = chosenPlanId ?? plansQuery.data?.[0].id;
    const actions = { purchase: () => purchase(selectedPlanId), restore, refresh };
    const [startAction, { variables: actionName, isPending, data: result, error }] = useAction(
        (name) => actions[name](),
        { isExpectedError: findErrorNotice },
    );
    const runningAction = isPending ? actionName : null;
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
        suspension: entitlement?.suspension,
        storeName: subscription.storeName,
        plans: plansQuery.data,
        isStoreUnreachable: plansQuery.isLoadingError,
        reloadPlans: () => plansQuery.refetch(),
        selectedPlanId,
        selectPlan,
        runningAction,
        notice: getNotice(),
        retryAction: () => startAction(error ? actionName : 'refresh'),
        purchasePlan: () => startAction('purchase'),
        restorePurchases: () => startAction('restore'),
    };
}
