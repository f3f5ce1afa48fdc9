import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';
import Banner from '../Banner';

/** Says why My Pages lacks some of the stored pages. */
export default function PageNotices({ isListIncomplete, damagedCount, onRetryLoad, onDismissDamage }) {
    return (
        <>
            {isListIncomplete && (
                <Banner
                    tone="error"
                    message="We couldn’t load your earlier pages. They are still on this device."
                    actionLabel="Try again"
                    onAction={onRetryLoad}
                    style={styles.banner}
                />
            )}
            {damagedCount > 0 && (
                <Banner
                    tone="error"
                    message={`We couldn’t open ${formatCount(damagedCount, 'page')}. Your other pages are safe.`}
                    onDismiss={onDismissDamage}
                    style={styles.banner}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.sm },
});
