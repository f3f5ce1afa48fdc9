import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppModal from '../AppModal';
import Panel from '../Panel';
import ColorPicker from './ColorPicker';

/** The ColorPicker in a sheet, visible while mounted. It takes the ColorPicker's props. */
export default function ColorSheet(pickerProps) {
    const { onClose } = pickerProps;
    return (
        <AppModal onDismiss={onClose}>
            <Pressable
                aria-hidden
                accessible={false}
                onPress={onClose}
                style={[StyleSheet.absoluteFill, styles.scrim]}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
                <Panel style={styles.sheet} contentStyle={styles.content}>
                    <ColorPicker {...pickerProps} />
                </Panel>
            </KeyboardAvoidingView>
        </AppModal>
    );
}

const styles = StyleSheet.create({
    // Lighter than a dialog's scrim, so that colors can be compared with the page.
    scrim: { backgroundColor: colors.pressedOverlay },
    keyboardArea: { flex: 1, pointerEvents: 'box-none' },
    sheet: { height: 470, maxHeight: '85%', marginTop: 'auto', paddingHorizontal: spacing.sm },
    content: { flex: 1 },
});
