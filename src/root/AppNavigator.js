import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { recordViewChange } from '../components/DoubleTapGuard';
import { useLocalCleanup } from '../hooks/account/useLocalCleanup';
import { useHabitShutdown } from '../hooks/habit/useHabitShutdown';
import { useStoreState } from '../hooks/useStoreState';
import { selectIsChildMode } from '../stores/childModeStore';
import { createUserStores } from '../stores/userStores';
import { colors } from '../styles/theme';
import BackgroundSync from './BackgroundSync';
import ChildNavigator, { PausedChildNavigator } from './ChildNavigator';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';
import StoreScope from './StoreScope';

const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };
const LINKING = {
    prefixes: ['linnet://'],
    // The default times out after 150 ms, which loses the link on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: { Library: 'library' } }, Canvas: 'canvas/:pageId', SignIn: 'sign-in' },
    },
};

export default function AppNavigator() {
    const { status, user, subscribeToAuth } = useStoreState('session');
    const isChildMode = useStoreState('childMode', selectIsChildMode);
    useEffect(() => subscribeToAuth(), [subscribeToAuth]);
    useHabitShutdown(status === 'signedOut');
    useLocalCleanup();

    if (status === 'loading') {
        return null;
    }
    const UserNavigator = isChildMode ? ChildNavigator : SignedInNavigator;
    const GuestNavigator = isChildMode ? PausedChildNavigator : SignedOutNavigator;
    // One container serves every session, so the link that launched the app is handled only once.
    return (
        <NavigationContainer
            theme={NAVIGATION_THEME}
            linking={{ ...LINKING, enabled: !isChildMode }}
            onReady={SplashScreen.hide}
            onStateChange={recordViewChange}
        >
            {user ? (
                <StoreScope key={user.uid} uid={user.uid} createStores={createUserStores}>
                    <BackgroundSync />
                    <UserNavigator />
                </StoreScope>
            ) : (
                <GuestNavigator />
            )}
        </NavigationContainer>
    );
}
