import { useNavigation } from '@react-navigation/native';
import { getLockStatus } from '../utilities/appLock';
import { useServices } from './useServices';
import { useStoreState } from './useStoreState';
import { useToday } from './useToday';

/** Returns the props of AppLockRow. */
export function useAppLockRow() {
    const navigation = useNavigation();
    const today = useToday();
    return {
        isSupported: useServices().appLock.isSupported,
        hasPremium: useStoreState('entitlement', (state) => state.hasPremium),
        status: useStoreState('appLock', (state) => getLockStatus(state, today)),
        onOpenSetup: () => navigation.navigate('AppLockSetup'),
    };
}
