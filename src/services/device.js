import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

export function createDevice() {
    return {
        createUuid: () => randomUUID(),
        getRegionCode: () => getLocales()[0].regionCode,
        openUrl: (url) => Linking.openURL(url),
        openSettings: () => Linking.openSettings(),
    };
}
