import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function createHaptics() {
    return {
        playSelection: () => selectionAsync(),
        playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
    };
}
