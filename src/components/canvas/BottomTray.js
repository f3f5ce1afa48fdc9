import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { TOOLS } from '../../utilities/canvas/canvasTools';
import IconButton from '../IconButton';
import Panel from '../Panel';
import BrushOptions from './BrushOptions';
import ShadeStrip from './ShadeStrip';
import ToolOptions from './ToolOptions';
import ToolRack from './ToolRack';
import TrayColors from './TrayColors';

/** The tools and colors in portrait. `tools` is the result of useTools; the other props go to TrayColors. */
export default function BottomTray({ tools, ...colorProps }) {
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <Panel style={styles.tray} contentStyle={styles.content}>
            <ToolRack tools={tools} />
            <ToolOptions tools={tools}>
                <IconButton
                    icon="tune-variant"
                    label={isExpanded ? 'Fewer options' : 'More options'}
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={isExpanded && styles.activeButton}
                />
            </ToolOptions>
            {isExpanded && <BrushOptions tools={tools} />}
            {isExpanded && TOOLS[tools.tool].usesColor && (
                <ShadeStrip color={tools.color} onSelect={tools.selectColor} />
            )}
            <TrayColors tools={tools} {...colorProps} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    tray: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
    content: { gap: 0 },
    activeButton: { backgroundColor: colors.accent, borderWidth: 3, borderColor: colors.surface },
});
