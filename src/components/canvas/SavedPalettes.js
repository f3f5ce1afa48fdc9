import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { getNewPaletteName } from '../../utilities/canvas/palettes';
import Button from '../Button';
import IconButton from '../IconButton';
import StateView from '../StateView';
import PaletteEditor from './PaletteEditor';
import PaletteSection from './PaletteSection';
import { COLUMN_COUNT } from './SwatchGrid';

/** The user's own palettes. A new one starts with the recent colors. */
export default function SavedPalettes({ tools, onSelect }) {
    const { color, recentColors, savedPalettes, addPalette, updatePalette, deletePalette } = tools;
    const [editedId, setEditedId] = useState(null);
    const editedPalette = savedPalettes.find(({ id }) => id === editedId);

    function createPalette() {
        const paletteColors = [...new Set([color, ...recentColors])].slice(0, COLUMN_COUNT);
        setEditedId(addPalette({ name: getNewPaletteName(savedPalettes), colors: paletteColors }));
    }

    if (editedPalette) {
        return (
            <PaletteEditor
                palette={editedPalette}
                onChange={(changes) => updatePalette(editedId, changes)}
                onDelete={() => deletePalette(editedId)}
                onDone={() => setEditedId(null)}
            />
        );
    }
    if (savedPalettes.length === 0) {
        return (
            <StateView
                icon="palette-outline"
                title="Keep colors together"
                message="Save them to use on any page."
                actionLabel="New palette"
                onAction={createPalette}
            />
        );
    }
    return (
        <>
            {savedPalettes.map((palette) => (
                <PaletteSection
                    key={palette.id}
                    palette={palette}
                    selectedColor={color}
                    onSelect={onSelect}
                    action={
                        <Button
                            label="Edit"
                            aria-label={`Edit ${palette.name}`}
                            variant="text"
                            isCompact
                            onPress={() => setEditedId(palette.id)}
                        />
                    }
                >
                    {!palette.colors.includes(color) && (
                        <IconButton
                            icon="plus"
                            label={`Add the current color to ${palette.name}`}
                            onPress={() => updatePalette(palette.id, { colors: [...palette.colors, color] })}
                            style={styles.addButton}
                        />
                    )}
                </PaletteSection>
            ))}
            <Button
                label="New palette"
                icon="plus"
                variant="secondary"
                isCompact
                onPress={createPalette}
                style={styles.newButton}
            />
        </>
    );
}

const styles = StyleSheet.create({
    addButton: { borderWidth: spacing.xs, borderColor: colors.surface, backgroundColor: colors.workspace },
    newButton: { margin: spacing.sm },
});
