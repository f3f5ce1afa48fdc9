import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import ColorPicker from './ColorPicker';
import ExpandableToolOptions from './ExpandableToolOptions';
import ToolRack from './ToolRack';

/** The tools and colors on a phone in landscape. While the keyboard is open, there is room only for the colors. */
export default function SideTray({ tools, photoColors, isKeyboardOpen }) {
    return (
        <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.tray}>
            {!isKeyboardOpen && <ToolRack tools={tools} />}
            {!isKeyboardOpen && <ExpandableToolOptions tools={tools} />}
            <ColorPicker tools={tools} photoColors={photoColors} onSelect={tools.selectColor} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    tray: {
        width: sizes.sidePanelWidth,
        minWidth: 324,
        maxWidth: '50%',
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.sm,
        borderTopLeftRadius: radii.panel,
        borderBottomLeftRadius: radii.panel,
        backgroundColor: colors.surface,
        ...shadows.panel,
    },
});
