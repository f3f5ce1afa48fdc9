import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import Banner from '../Banner';

/** Visible when `status` is 'offline' or 'error'. */
export default function ConnectionBanner({ status, onRetry }) {
    if (status === 'offline') {
        return (
            <Banner
                icon="wifi-off"
                tone="warning"
                message="You’re offline. Messages will send when you’re back."
                style={styles.banner}
            />
        );
    }
    if (status === 'error') {
        return (
            <Banner
                tone="error"
                message="We couldn’t check for replies."
                actionLabel="Try again"
                onAction={() => onRetry()}
                style={styles.banner}
            />
        );
    }
    return null;
}

const styles = StyleSheet.create({
    // Shrinks, so that large text cannot push the composer under the keyboard.
    banner: {
        flexShrink: 1,
        overflow: 'hidden',
        width: '92%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        marginVertical: spacing.sm,
    },
});
