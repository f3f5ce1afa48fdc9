import { useNavigation } from '@react-navigation/native';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';
import { useLockStatus } from './useLockStatus';

/** Returns the props of AppLockRow. */
export function useAppLockRow() {
    const navigation = useNavigation();
    return {
        isSupported: useServices().appLock.isSupported,
        hasPremium: useStoreState('entitlement', (state) => state.hasPremium),
        status: useLockStatus(),
        onOpenSetup: () => navigation.navigate('AppLockSetup'),
    };
}
