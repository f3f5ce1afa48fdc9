import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, spacing } from '../../styles/theme';
import Panel from '../Panel';
import ColorPicker from './ColorPicker';

/** The ColorPicker in a sheet, visible while mounted. It takes the ColorPicker's props. */
export default function ColorSheet(pickerProps) {
    const { onClose } = pickerProps;
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
            {/* An Android modal is a window of its own, outside the app's gesture root. */}
            <GestureHandlerRootView style={styles.scrim}>
                <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.fill} />
                <Panel style={styles.sheet} contentStyle={styles.fill}>
                    <ColorPicker {...pickerProps} />
                </Panel>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    // Lighter than a dialog's scrim, so that colors can be compared with the page.
    scrim: { flex: 1, backgroundColor: colors.pressedOverlay },
    fill: { flex: 1 },
    sheet: { height: 450, maxHeight: '85%', paddingHorizontal: spacing.sm },
});
