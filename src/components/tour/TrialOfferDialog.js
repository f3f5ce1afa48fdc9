import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import Banner from '../Banner';
import Dialog from '../Dialog';
import TrialArtwork from './TrialArtwork';

/** `onChoose` receives 'color', 'save' or 'discard'. After `onDismiss` the next launch repeats the offer. */
export default function TrialOfferDialog({ images, runningAction, hasFailed, onChoose, onDismiss }) {
    const { isShort } = useWindowLayout();
    const getActionProps = (name) => ({ isLoading: runningAction === name, onPress: () => onChoose(name) });

    return (
        <Dialog
            title="Your page is waiting"
            message="Welcome to Linnet Premium! Here’s the page from your photo."
            actions={[
                { label: 'Color it now', ...getActionProps('color') },
                hasFailed
                    ? { label: 'Ask me next time', variant: 'secondary', onPress: onDismiss }
                    : { label: 'Save to My Pages', variant: 'secondary', ...getActionProps('save') },
                { label: 'Discard it', variant: 'text', ...getActionProps('discard') },
            ]}
            onDismiss={onDismiss}
        >
            {hasFailed ? (
                <Banner tone="error" message="That didn’t work. Your device may be low on storage." />
            ) : (
                <TrialArtwork {...images} style={[styles.artwork, { minHeight: isShort ? 150 : 220 }]} />
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    artwork: { margin: spacing.sm },
});
