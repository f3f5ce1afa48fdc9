import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import IconButton from '../IconButton';
import BrushOptions from './BrushOptions';
import ColorList from './ColorList';
import ColorPicker from './ColorPicker';
import ColorWheelButton from './ColorWheelButton';
import ToolOptions from './ToolOptions';
import ToolRack from './ToolRack';

const PANEL_WIDTH = 328;

/** The tools and colors on a tablet in landscape: a slim rail, whose colors expand into a panel with every option. */
export default function ToolRail({ tools, photoColors, isPickerOpen, onPickerOpenChange }) {
    return (
        <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.rail}>
            <View style={styles.tools}>
                <IconButton
                    icon={isPickerOpen ? 'chevron-double-right' : 'chevron-double-left'}
                    label={isPickerOpen ? 'Fewer options' : 'More options'}
                    onPress={() => onPickerOpenChange(!isPickerOpen)}
                />
                <ToolRack tools={tools} isVertical />
            </View>
            {isPickerOpen ? (
                <View style={styles.panel}>
                    <ToolOptions tools={tools} />
                    <BrushOptions tools={tools} />
                    <ColorPicker tools={tools} photoColors={photoColors} onSelect={tools.selectColor} />
                </View>
            ) : (
                <View style={styles.colors}>
                    <ColorWheelButton onPress={() => onPickerOpenChange(true)} />
                    <ColorList color={tools.color} recentColors={tools.recentColors} onSelect={tools.selectColor} />
                </View>
            )}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    rail: {
        flexDirection: 'row',
        paddingLeft: spacing.sm,
        borderTopLeftRadius: radii.panel,
        borderBottomLeftRadius: radii.panel,
        backgroundColor: colors.surface,
        ...shadows.panel,
    },
    tools: { alignItems: 'center', paddingTop: spacing.xs, borderRightWidth: 1, borderRightColor: colors.border },
    colors: { width: sizes.touchTarget, gap: spacing.sm, marginHorizontal: spacing.sm, paddingTop: spacing.xs },
    panel: { width: PANEL_WIDTH, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});
