import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import IconButton from '../IconButton';
import SegmentedControl from '../SegmentedControl';
import ColorMixer from './ColorMixer';
import PaletteList from './PaletteList';
import SavedPalettes from './SavedPalettes';

const MODES = [
    { value: 'palettes', label: 'Palettes' },
    { value: 'saved', label: 'Saved' },
    { value: 'mixer', label: 'Mix' },
];

/** `tools` is the result of useTools. `onClose` is optional and adds a close button. */
export default function ColorPicker({ tools, photoColors, onSelect, onClose }) {
    const [mode, setMode] = useState('palettes');

    return (
        <View style={styles.picker}>
            <View style={styles.header}>
                <SegmentedControl
                    label="Color source"
                    options={MODES}
                    value={mode}
                    onChange={setMode}
                    style={styles.modes}
                />
                {onClose && <IconButton icon="close" label="Close colors" onPress={onClose} />}
            </View>
            <ScrollView
                key={mode}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {mode === 'palettes' && <PaletteList tools={tools} photoColors={photoColors} onSelect={onSelect} />}
                {mode === 'saved' && <SavedPalettes tools={tools} onSelect={onSelect} />}
                {mode === 'mixer' && <ColorMixer initialColor={tools.color} onSelect={onSelect} />}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: spacing.sm,
        paddingVertical: spacing.xs,
    },
    modes: { flexShrink: 1 },
    content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
