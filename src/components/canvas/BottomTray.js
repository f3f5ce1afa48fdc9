import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Panel from '../Panel';
import ColorRow from './ColorRow';
import ColorSheet from './ColorSheet';
import ToolOptions from './ToolOptions';
import ToolRack from './ToolRack';

/** The tools and colors in portrait. `tools` is the result of useTools. */
export default function BottomTray({ tools }) {
    const { color, recentColors, selectColor } = tools;
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function selectSheetColor(nextColor) {
        selectColor(nextColor);
        setIsSheetOpen(false);
    }

    return (
        <Panel style={styles.tray} contentStyle={styles.content}>
            <ToolRack tools={tools} />
            <ToolOptions tools={tools} />
            <ColorRow
                color={color}
                recentColors={recentColors}
                onSelect={selectColor}
                onOpenPicker={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <ColorSheet
                    color={color}
                    recentColors={recentColors}
                    onSelect={selectSheetColor}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    tray: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
    content: { gap: 0 },
});
