import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import TabBar from '../components/TabBar';
import { useSupportMarker } from '../hooks/support/useSupportMarker';
import { useStoreState } from '../hooks/useStoreState';
import AddBookPagesScreen from '../screens/AddBookPagesScreen';
import AdjustScreen from '../screens/AdjustScreen';
import AppLockSetupScreen from '../screens/AppLockSetupScreen';
import BookScreen from '../screens/BookScreen';
import BooksScreen from '../screens/BooksScreen';
import CanvasScreen from '../screens/CanvasScreen';
import CelebrationScreen from '../screens/CelebrationScreen';
import CreditsScreen from '../screens/CreditsScreen';
import DailyScreen from '../screens/DailyScreen';
import EditLinesScreen from '../screens/EditLinesScreen';
import HomeScreen from '../screens/HomeScreen';
import LibraryScreen from '../screens/LibraryScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PrintScreen from '../screens/PrintScreen';
import QuizPlayScreen from '../screens/QuizPlayScreen';
import QuizScreen from '../screens/QuizScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ShareScreen from '../screens/ShareScreen';
import SourceScreen from '../screens/SourceScreen';
import SupportChatScreen from '../screens/SupportChatScreen';
import TourScreen from '../screens/TourScreen';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// A drag that starts at the edge of these screens belongs to their content.
const NO_BACK_GESTURE = { gestureEnabled: false };

function Tabs() {
    const supportMarker = useSupportMarker();
    return (
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Tab.Screen name="Home" component={HomeScreen} />
            <Tab.Screen name="Library" component={LibraryScreen} />
            <Tab.Screen name="Quiz" component={QuizScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} options={{ tabBarBadge: supportMarker }} />
        </Tab.Navigator>
    );
}

/** Without premium the other screens are not registered, so no link can reach them. */
export default function SignedInNavigator() {
    const hasPremium = useStoreState('entitlement', (state) => state.hasPremium);

    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {hasPremium ? (
                <>
                    <Stack.Screen name="Tabs" component={Tabs} />
                    <Stack.Screen name="Daily" component={DailyScreen} />
                    <Stack.Screen name="Source" component={SourceScreen} />
                    <Stack.Screen name="Adjust" component={AdjustScreen} options={NO_BACK_GESTURE} />
                    <Stack.Screen name="EditLines" component={EditLinesScreen} options={NO_BACK_GESTURE} />
                    <Stack.Screen
                        name="Canvas"
                        component={CanvasScreen}
                        options={NO_BACK_GESTURE}
                        getId={({ params }) => params.pageId}
                    />
                    <Stack.Screen name="QuizPlay" component={QuizPlayScreen} options={NO_BACK_GESTURE} />
                    <Stack.Screen name="Celebration" component={CelebrationScreen} />
                    <Stack.Screen name="Print" component={PrintScreen} />
                    <Stack.Screen name="Share" component={ShareScreen} />
                    <Stack.Screen name="Books" component={BooksScreen} />
                    <Stack.Screen name="Book" component={BookScreen} />
                    <Stack.Screen name="AddBookPages" component={AddBookPagesScreen} />
                    <Stack.Screen name="AppLockSetup" component={AppLockSetupScreen} />
                </>
            ) : (
                <>
                    <Stack.Screen name="Paywall" component={PaywallScreen} />
                    <Stack.Screen name="Settings" component={SettingsScreen} />
                </>
            )}
            <Stack.Group navigationKey={hasPremium ? 'premium' : 'free'}>
                <Stack.Screen name="Credits" component={CreditsScreen} />
                <Stack.Screen name="SupportChat" component={SupportChatScreen} />
                <Stack.Screen name="Tour" component={TourScreen} options={NO_BACK_GESTURE} />
            </Stack.Group>
        </Stack.Navigator>
    );
}
