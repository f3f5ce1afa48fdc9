import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DoubleTapGuard from './src/components/DoubleTapGuard';
import { ServicesContext } from './src/hooks/useServices';
import AppNavigator from './src/root/AppNavigator';
import DialogProvider from './src/root/DialogProvider';
import { connectQueryManagers } from './src/root/queryClient';
import StoreScope from './src/root/StoreScope';
import { createDeviceStores } from './src/stores/deviceStores';
import { fonts } from './src/styles/theme';

const FONT_SOURCES = {
    [fonts.regular]: DMSans_400Regular,
    [fonts.bold]: DMSans_700Bold,
    ...MaterialCommunityIcons.font,
};

// AppNavigator hides the splash screen when the first screen has rendered.
SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
    useEffect(() => connectQueryManagers(services), [services]);

    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    if (!areFontsLoaded && !fontError) {
        return null;
    }

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <StatusBar style="light" />
                    <DoubleTapGuard>
                        <ActionSheetProvider>
                            <DialogProvider>
                                <StoreScope createStores={createDeviceStores}>
                                    <AppNavigator />
                                </StoreScope>
                            </DialogProvider>
                        </ActionSheetProvider>
                    </DoubleTapGuard>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
