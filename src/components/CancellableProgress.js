import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import Button from './Button';
import ProgressBar from './ProgressBar';

/** Takes the place of a screen's main button while its work runs. */
export default function CancellableProgress({ label, progress, onCancel }) {
    return (
        <View style={styles.row}>
            <ProgressBar label={label} progress={progress} style={styles.bar} />
            <Button variant="secondary" label="Cancel" onPress={onCancel} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    bar: { flex: 1 },
});
