import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import BrushOptions from './BrushOptions';
import ShadeStrip from './ShadeStrip';
import ToolOptions from './ToolOptions';
import ToolRack from './ToolRack';
import TrayColors from './TrayColors';

/** The tools and colors on a phone in landscape. It takes the props of BottomTray. */
export default function SideTray({ tools, ...colorProps }) {
    return (
        <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.tray}>
            <View style={styles.group}>
                <ToolRack tools={tools} />
                <ToolOptions tools={tools} />
                <BrushOptions tools={tools} />
            </View>
            <View style={styles.group}>
                <ShadeStrip color={tools.color} onSelect={tools.selectColor} />
                <TrayColors tools={tools} {...colorProps} />
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    tray: {
        width: sizes.sidePanelWidth,
        // The width of the ShadeStrip.
        minWidth: 7 * sizes.touchTarget + 2 * spacing.sm,
        maxWidth: '50%',
        justifyContent: 'space-between',
        padding: spacing.sm,
        borderTopLeftRadius: radii.panel,
        borderBottomLeftRadius: radii.panel,
        backgroundColor: colors.surface,
        ...shadows.panel,
    },
    group: { gap: spacing.sm },
});
