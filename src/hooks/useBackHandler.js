import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` and the screen is focused, Android Back calls `onBack` and does not navigate. */
export function useBackHandler(isEnabled, onBack) {
    const isActive = useIsFocused() && isEnabled;
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isActive]);
}
