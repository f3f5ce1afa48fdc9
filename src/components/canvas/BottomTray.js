import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Panel from '../Panel';
import ColorRow from './ColorRow';
import ColorSheet from './ColorSheet';
import ExpandableToolOptions from './ExpandableToolOptions';
import ToolRack from './ToolRack';

/** The tools and colors in portrait. `tools` is the result of useTools. */
export default function BottomTray({ tools, photoColors, isPickerOpen, onPickerOpenChange }) {
    const { color, recentColors, selectColor } = tools;

    function selectSheetColor(nextColor) {
        selectColor(nextColor);
        onPickerOpenChange(false);
    }

    return (
        <Panel style={styles.tray} contentStyle={styles.content}>
            <ToolRack tools={tools} />
            <ExpandableToolOptions tools={tools} hasShades />
            <ColorRow
                color={color}
                recentColors={recentColors}
                onSelect={selectColor}
                onOpenPicker={() => onPickerOpenChange(true)}
            />
            {isPickerOpen && (
                <ColorSheet
                    tools={tools}
                    photoColors={photoColors}
                    onSelect={selectSheetColor}
                    onClose={() => onPickerOpenChange(false)}
                />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    tray: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
    content: { gap: 0 },
});
