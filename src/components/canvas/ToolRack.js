import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../styles/theme';
import { TOOLS } from '../../utilities/canvasTools';
import ToolButton from './ToolButton';

export default function ToolRack({ tools }) {
    return (
        <ScrollView
            role="radiogroup"
            aria-label="Tools"
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            style={styles.rack}
            contentContainerStyle={styles.content}
        >
            {Object.keys(TOOLS).map((tool) => (
                <ToolButton
                    key={tool}
                    tool={tool}
                    color={tools.color}
                    isSelected={tool === tools.tool && !tools.isPickingColor}
                    onPress={() => tools.selectTool(tool)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    rack: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
    content: { flexGrow: 1 },
});
