import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import { TOOLS } from '../../utilities/canvas/canvasTools';
import { CHILD_COLORS, CHILD_TOOLS } from '../../utilities/child/childTools';
import ToolIllustration, { ILLUSTRATION_SIZE } from '../canvas/ToolIllustration';
import ChildPressable from './ChildPressable';
import { SWATCHES_PER_ROW, useChildLayout } from './useChildLayout';

const RISE_SPRING = { duration: 300, dampingRatio: 0.55 };

function LargeToolButton({ tool, color, size, isSelected, onPress }) {
    const riseStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withSpring(isSelected ? 0 : 0.2 * size, RISE_SPRING) }],
    }));
    return (
        <ChildPressable
            role="radio"
            aria-label={TOOLS[tool].label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.tool, { height: 1.4 * size }, isSelected && styles.selectedTool]}
        >
            <Animated.View style={riseStyle}>
                <ToolIllustration tool={tool} color={color} scale={(0.88 * size) / ILLUSTRATION_SIZE.width} />
            </Animated.View>
        </ChildPressable>
    );
}

function LargeSwatch({ color, size, isSelected, onPress }) {
    return (
        <ChildPressable
            role="radio"
            aria-label={CHILD_COLORS[color]}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.swatchRing, { width: size, height: size }, isSelected && styles.selectedRing]}
        >
            <View style={[styles.swatch, { backgroundColor: color }]}>
                <View style={styles.highlight} />
            </View>
        </ChildPressable>
    );
}

/** The tools and colors of useChildTools: below the page, or in landscape beside it. */
export default function ChildTray({ tools }) {
    const { controlSize, isLandscape } = useChildLayout();
    const width = controlSize * (isLandscape ? SWATCHES_PER_ROW / 2 : SWATCHES_PER_ROW);

    return (
        <SafeAreaView
            edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
            style={[styles.tray, isLandscape ? styles.sideTray : styles.bottomTray]}
        >
            <View role="radiogroup" aria-label="Tools" style={[styles.tools, { width }]}>
                {Object.keys(CHILD_TOOLS).map((tool) => (
                    <LargeToolButton
                        key={tool}
                        tool={tool}
                        color={tools.color}
                        size={controlSize}
                        isSelected={tool === tools.tool}
                        onPress={() => tools.selectTool(tool)}
                    />
                ))}
            </View>
            {/* The extra point keeps pixel rounding from wrapping a row early. */}
            <View role="radiogroup" aria-label="Colors" style={[styles.swatches, { width: width + 1 }]}>
                {Object.keys(CHILD_COLORS).map((color) => (
                    <LargeSwatch
                        key={color}
                        color={color}
                        size={controlSize}
                        isSelected={color === tools.color && tools.tool !== 'eraser'}
                        onPress={() => tools.selectColor(color)}
                    />
                ))}
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    tray: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.sm,
        borderTopLeftRadius: radii.panel,
        backgroundColor: colors.surface,
        ...shadows.panel,
    },
    bottomTray: { borderTopRightRadius: radii.panel },
    sideTray: { borderBottomLeftRadius: radii.panel },
    tools: { flexDirection: 'row', borderBottomWidth: 2, borderBottomColor: colors.border },
    tool: {
        flex: 1,
        alignItems: 'center',
        overflow: 'hidden',
        paddingTop: spacing.xxs,
        borderTopLeftRadius: radii.option,
        borderTopRightRadius: radii.option,
    },
    selectedTool: { backgroundColor: colors.accent },
    swatches: { flexDirection: 'row', flexWrap: 'wrap' },
    swatchRing: { padding: spacing.xxs, borderRadius: radii.pill, borderWidth: 3, borderColor: colors.surface },
    selectedRing: { borderColor: colors.text },
    swatch: { flex: 1, borderRadius: radii.pill },
    highlight: {
        position: 'absolute',
        top: '17%',
        left: '16%',
        width: '28%',
        height: '15%',
        borderRadius: radii.pill,
        opacity: 0.45,
        backgroundColor: colors.surface,
        transform: [{ rotate: '-40deg' }],
    },
});
