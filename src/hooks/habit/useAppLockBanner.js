import { useNavigation } from '@react-navigation/native';
import { useStoreState } from '../useStoreState';

/** Returns the props of AppLockBanner. */
export function useAppLockBanner() {
    const navigation = useNavigation();
    return {
        isVisible: useStoreState('appLock', (state) => state.wasRevoked),
        onDismiss: useStoreState('appLock', (state) => state.dismissRevocation),
        onOpenSetup: () => navigation.navigate('AppLockSetup'),
    };
}
