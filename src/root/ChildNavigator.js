// In child mode these are the only registered screens, so no navigation action can reach another one.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStoreState } from '../hooks/useStoreState';
import ChildCanvasScreen from '../screens/ChildCanvasScreen';
import ChildCelebrationScreen from '../screens/ChildCelebrationScreen';
import ChildChooserScreen from '../screens/ChildChooserScreen';
import ChildPausedScreen from '../screens/ChildPausedScreen';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false };

export function PausedChildNavigator() {
    return (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="ChildPaused" component={ChildPausedScreen} />
        </Stack.Navigator>
    );
}

/** Needs a signed-in user. */
export default function ChildNavigator() {
    const hasPremium = useStoreState('entitlement', (state) => state.hasPremium);
    const hasLoadFailed = useStoreState('childMode', (state) => state.hasLoadFailed);
    const pageId = useStoreState('childMode', (state) => state.initialPageId);

    if (!hasPremium || hasLoadFailed) {
        return <PausedChildNavigator />;
    }
    return (
        <Stack.Navigator initialRouteName={pageId ? 'ChildCanvas' : 'ChildChooser'} screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="ChildChooser" component={ChildChooserScreen} />
            <Stack.Screen name="ChildCanvas" component={ChildCanvasScreen} initialParams={{ pageId }} />
            <Stack.Screen name="ChildCelebration" component={ChildCelebrationScreen} />
        </Stack.Navigator>
    );
}
