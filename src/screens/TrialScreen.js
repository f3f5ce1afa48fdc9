import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import DraftFailure from '../components/create/DraftFailure';
import EditorLayout from '../components/EditorLayout';
import Screen from '../components/Screen';
import TrialPreview from '../components/tour/TrialPreview';
import { useTrialConversion } from '../hooks/tour/useTrialConversion';
import { useBackHandler } from '../hooks/useBackHandler';
import { colors, spacing } from '../styles/theme';

const TITLE = 'Try your photo';
const WORKING_TEXT = {
    heading: 'Making your page',
    message: 'It’s drawn right here on your device. Your photo isn’t uploaded anywhere.',
};
const READY_TEXT = {
    heading: 'Here’s your page',
    message: 'It will be waiting for you. Subscribe to save, color, print and share it.',
};

/** Previews the page of the picked `photo`. The Tour renders it in place of its cards, so it has no route. */
export default function TrialScreen({ photo, onPickPhoto, onContinue, onBack }) {
    const { status, page, isStored, progress, retryConversion } = useTrialConversion(photo);
    useBackHandler(true, onBack);

    if (!['converting', 'ready'].includes(status)) {
        return (
            <Screen title={TITLE} onBack={onBack} isScrollable>
                <DraftFailure
                    status={status}
                    hasChanges={false}
                    onRetry={retryConversion}
                    onChoosePhoto={onPickPhoto}
                />
            </Screen>
        );
    }

    const { heading, message } = page ? READY_TEXT : WORKING_TEXT;
    return (
        <EditorLayout
            title={TITLE}
            onBack={onBack}
            preview={<TrialPreview photoUri={photo.uri} page={page} progress={progress} />}
            footer={
                <View style={styles.actions}>
                    <Button variant="secondary" label="Try another" onPress={onPickPhoto} style={styles.action} />
                    <Button label="Continue" isDisabled={!page} onPress={onContinue} style={styles.action} />
                </View>
            }
        >
            <View style={styles.text}>
                <AppText role="heading" variant="heading" isCentered>
                    {heading}
                </AppText>
                {page && !isStored ? (
                    <Banner tone="error" message="We couldn’t keep this page for later. Your device may be full." />
                ) : (
                    <AppText color={colors.secondaryText} isCentered>
                        {message}
                    </AppText>
                )}
            </View>
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    text: { gap: spacing.xs, paddingVertical: spacing.xs },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
});
