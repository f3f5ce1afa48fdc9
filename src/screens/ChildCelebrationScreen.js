import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Backdrop from '../components/Backdrop';
import RewardStars from '../components/child/RewardStars';
import RoundButton from '../components/child/RoundButton';
import FinishedArtwork from '../components/habit/FinishedArtwork';
import { useFinishedPicture } from '../hooks/canvas/useFinishedPicture';
import { useBackHandler } from '../hooks/useBackHandler';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { colors, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

export default function ChildCelebrationScreen({ navigation, route }) {
    const { pageId } = route.params;
    const { mediaStore } = useServices();
    const { isPhoneLandscape } = useWindowLayout();
    const page = useStoreState('pages', ({ pages }) => pages.find(({ id }) => id === pageId));
    const artwork = useFinishedPicture(pageId);
    const showChooser = () => navigation.popTo('ChildChooser');
    useBackHandler(true, showChooser);

    return (
        <Backdrop>
            <SafeAreaView style={[styles.screen, isPhoneLandscape && styles.row]}>
                <RewardStars />
                <FinishedArtwork page={page} artwork={artwork} mediaStore={mediaStore} style={styles.artwork} />
                <RoundButton
                    icon="arrow-right-bold"
                    label="Choose another picture"
                    scale={1.3}
                    color={colors.onPrimary}
                    backgroundColor={colors.primary}
                    onPress={showChooser}
                />
            </SafeAreaView>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', gap: spacing.lg, overflow: 'hidden', padding: spacing.lg },
    row: { flexDirection: 'row' },
    artwork: { marginHorizontal: spacing.xl },
});
