import { DevSettings } from 'react-native';

/** Adds the modes of the stand-ins to React Native's developer menu. */
export function addDevMenuItems({ appLock, subscription }) {
    const storeModes = {
        'grant purchases': {},
        'hold purchases': { purchaseResult: 'pending' },
        'cancel purchases': { purchaseResult: 'cancelled' },
        'fail purchases': { purchaseResult: 'failed' },
        'offer a purchase to restore': { hasEarlierPurchase: true },
        'offer a subscription on hold to restore': { hasEarlierPurchase: true, earlierPurchaseState: 'on-hold' },
        'be slow': { delayMs: 5000 },
        'be unreachable': { isReachable: false },
    };
    for (const [label, behavior] of Object.entries(storeModes)) {
        DevSettings.addMenuItem(`Store: ${label}`, () => subscription.setBehavior(behavior));
    }
    DevSettings.addMenuItem('Store: approve held purchases', subscription.approvePendingPurchases);
    DevSettings.addMenuItem('App lock: revoke permission', appLock.revokePermission);
}
