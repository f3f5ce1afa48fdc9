import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import IconButton from '../IconButton';
import SegmentedControl from '../SegmentedControl';
import ColorMixer from './ColorMixer';
import PaletteList from './PaletteList';

const MODES = [
    { value: 'palettes', label: 'Palettes' },
    { value: 'custom', label: 'Mix your own' },
];

/** `onClose` is optional and adds a close button. */
export default function ColorPicker({ color, recentColors, onSelect, onClose }) {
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
            <ScrollView key={mode} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                {mode === 'palettes' ? (
                    <PaletteList color={color} recentColors={recentColors} onSelect={onSelect} />
                ) : (
                    <ColorMixer initialColor={color} onSelect={onSelect} />
                )}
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
    content: { gap: spacing.md, paddingVertical: spacing.md },
});
