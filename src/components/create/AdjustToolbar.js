import { StyleSheet, View } from 'react-native';
import ToolbarButton from './ToolbarButton';

const PANELS = {
    style: { label: 'Style', icon: 'tune-variant' },
    look: { label: 'Look', icon: 'face-woman-outline' },
    scene: { label: 'Scene', icon: 'flower-outline' },
    name: { label: 'Name', icon: 'format-letter-case' },
};
const EDITORS = {
    crop: { label: 'Crop', icon: 'crop-rotate' },
    lines: { label: 'Edit lines', icon: 'draw', flex: 1.3 },
};

/** A panel opens below the page, and an editor takes the whole screen. */
export default function AdjustToolbar({ panel, hasLooks, canOpenEditor, onSelectPanel, onOpenEditor }) {
    const panels = Object.entries(PANELS).filter(([name]) => hasLooks || name !== 'look');
    return (
        <View style={styles.toolbar}>
            <View role="tablist" style={[styles.tabs, { flex: panels.length }]}>
                {panels.map(([name, buttonProps]) => (
                    <ToolbarButton
                        key={name}
                        {...buttonProps}
                        role="tab"
                        aria-selected={name === panel}
                        isSelected={name === panel}
                        onPress={() => onSelectPanel(name)}
                    />
                ))}
            </View>
            {Object.entries(EDITORS).map(([name, buttonProps]) => (
                <ToolbarButton
                    key={name}
                    {...buttonProps}
                    isDisabled={!canOpenEditor}
                    onPress={() => onOpenEditor(name)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row' },
    tabs: { flexDirection: 'row' },
});
