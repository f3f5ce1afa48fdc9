import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

/** Text that screen readers speak when it appears or changes. `aria-live` would do that on Android only. */
export default function AlertText({ message, ...textProps }) {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return (
        <AppText role="alert" {...textProps}>
            {message}
        </AppText>
    );
}
