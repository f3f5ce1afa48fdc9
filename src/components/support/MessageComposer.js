import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../styles/theme';
import { getMessageLength, isValidMessage, MAX_MESSAGE_LENGTH } from '../../utilities/support/supportMessages';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Panel from '../Panel';
import TextField from '../TextField';

const MIN_COUNTER_LENGTH = MAX_MESSAGE_LENGTH - 200;
// Leaves part of the thread visible above the keyboard.
const MAX_INPUT_HEIGHT_RATIO = 0.17;

/** The input has no `maxLength`, which would silently truncate pasted text. */
export default function MessageComposer({ text, onChangeText, onSend }) {
    const { height, fontScale } = useWindowDimensions();
    const singleLineHeight = typography.body.lineHeight * fontScale + 2 * spacing.md;
    const length = getMessageLength(text);
    const counter = `${length} of ${MAX_MESSAGE_LENGTH} characters`;
    const isTooLong = length > MAX_MESSAGE_LENGTH;
    const canSend = isValidMessage(text);

    return (
        <Panel>
            <View style={styles.row}>
                <TextField
                    label="Message"
                    isLabelHidden
                    placeholder="Message"
                    multiline
                    value={text}
                    onChangeText={onChangeText}
                    style={styles.field}
                    inputStyle={{ maxHeight: text === '' ? singleLineHeight : height * MAX_INPUT_HEIGHT_RATIO }}
                />
                <IconButton
                    icon="send"
                    label="Send"
                    color={canSend ? colors.onPrimary : colors.text}
                    isDisabled={!canSend}
                    onPress={onSend}
                    style={[styles.sendButton, canSend && styles.enabledSendButton]}
                />
            </View>
            {length >= MIN_COUNTER_LENGTH && (
                <AppText aria-live="polite" variant="footnote" color={isTooLong ? colors.danger : colors.secondaryText}>
                    {isTooLong ? `Too long to send: ${counter}` : counter}
                </AppText>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    field: { flex: 1 },
    sendButton: { width: sizes.button, height: sizes.button, backgroundColor: colors.background },
    enabledSendButton: { backgroundColor: colors.primary },
});
