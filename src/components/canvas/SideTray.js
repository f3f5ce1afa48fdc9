import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import ColorPicker from './ColorPicker';
import ToolOptions from './ToolOptions';
import ToolRack from './ToolRack';

/** The tools and colors in landscape. `tools` is the result of useTools. */
export default function SideTray({ tools }) {
    return (
        <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.tray}>
            <ToolRack tools={tools} />
            <ToolOptions tools={tools} />
            <ColorPicker color={tools.color} recentColors={tools.recentColors} onSelect={tools.selectColor} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    tray: {
        width: sizes.sidePanelWidth,
        maxWidth: '50%',
        gap: spacing.xs,
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.sm,
        borderTopLeftRadius: radii.panel,
        borderBottomLeftRadius: radii.panel,
        backgroundColor: colors.surface,
        ...shadows.panel,
    },
});
