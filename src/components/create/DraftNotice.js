import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { needsClearSubjectHint } from '../../utilities/create/clearSubject';
import Banner from '../Banner';

function listMessages({ hasInferenceFailed, hasBackground, edgeRatio }) {
    return [
        hasInferenceFailed && hasBackground && 'We couldn’t pick out the subject, so this is the whole photo.',
        needsClearSubjectHint(edgeRatio) && 'Photos with one clear subject work best.',
    ].filter(Boolean);
}

/** The first notice about a drafted `page` that the user has not dismissed. */
export default function DraftNotice({ page }) {
    const [dismissedMessages, setDismissedMessages] = useState([]);
    const message = listMessages(page).find((text) => !dismissedMessages.includes(text));

    if (!message) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            message={message}
            onDismiss={() => setDismissedMessages([...dismissedMessages, message])}
            maxFontSizeMultiplier={sizes.maxBarFontScale}
            style={styles.notice}
        />
    );
}

const styles = StyleSheet.create({
    notice: { alignSelf: 'center', width: '94%', maxWidth: sizes.contentWidth, marginTop: spacing.sm },
});
