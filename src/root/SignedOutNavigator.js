import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStoreState } from '../hooks/useStoreState';
import SignInScreen from '../screens/SignInScreen';
import TourScreen from '../screens/TourScreen';

const Stack = createNativeStackNavigator();

export default function SignedOutNavigator() {
    const hasSeenTour = useStoreState('tour', (state) => state.hasSeenTour);

    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {hasSeenTour ? (
                <Stack.Screen name="SignIn" component={SignInScreen} />
            ) : (
                <Stack.Screen name="Tour" component={TourScreen} />
            )}
        </Stack.Navigator>
    );
}
