import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/theme';
import { TOOLS } from '../../utilities/canvas/canvasTools';
import IconButton from '../IconButton';
import BrushOptions from './BrushOptions';
import ShadeStrip from './ShadeStrip';
import ToolOptions from './ToolOptions';

/** ToolOptions, with a button that reveals the rest of the current tool's options and, with `hasShades`, a ShadeStrip. */
export default function ExpandableToolOptions({ tools, hasShades }) {
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <>
            <ToolOptions tools={tools}>
                <IconButton
                    icon="tune-variant"
                    label={isExpanded ? 'Fewer options' : 'More options'}
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={isExpanded && styles.activeButton}
                />
            </ToolOptions>
            {isExpanded && <BrushOptions tools={tools} />}
            {isExpanded && hasShades && TOOLS[tools.tool].usesColor && (
                <ShadeStrip color={tools.color} onSelect={tools.selectColor} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    activeButton: { backgroundColor: colors.accent, borderWidth: 3, borderColor: colors.surface },
});
