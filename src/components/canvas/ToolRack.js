import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { TOOLS } from '../../utilities/canvas/canvasTools';
import ToolButton from './ToolButton';

// On a narrower screen the rack scrolls.
const MIN_FITTING_WIDTH = 360;

export default function ToolRack({ tools, isVertical }) {
    const isNarrow = useWindowDimensions().width < MIN_FITTING_WIDTH;

    return (
        <ScrollView
            role="radiogroup"
            aria-label="Tools"
            horizontal={!isVertical}
            alwaysBounceVertical={false}
            showsVerticalScrollIndicator={false}
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            style={isVertical ? styles.verticalRack : styles.rack}
            contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
        >
            {Object.keys(TOOLS).map((tool) => (
                <ToolButton
                    key={tool}
                    tool={tool}
                    isSideways={isVertical}
                    color={tools.color}
                    isSelected={tool === tools.tool && !tools.isPickingColor}
                    onPress={() => tools.selectTool(tool)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    rack: {
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -spacing.xs,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
    verticalRack: { marginTop: spacing.sm },
    content: { flexGrow: 1 },
    // The gap cuts the last visible tool in half, which shows that there are more.
    narrowContent: { gap: spacing.xs },
});
