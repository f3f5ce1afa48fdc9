import { colord } from 'colord';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { getColorName } from '../../utilities/canvas/palettes';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import TextField from '../TextField';
import SwatchGrid from './SwatchGrid';

const MAX_NAME_LENGTH = 30;

/** Each change applies at once. It confirms a deletion itself, because iOS presents no dialog over the color sheet. */
export default function PaletteEditor({ palette, onChange, onDelete, onDone }) {
    const [initialName] = useState(palette.name);
    const [isConfirming, setIsConfirming] = useState(false);

    if (isConfirming) {
        return (
            <View style={styles.editor}>
                <AppText role="alert" variant="bodyBold" isCentered>
                    Delete “{palette.name}”?
                </AppText>
                <View style={styles.actions}>
                    <Button
                        label="Keep it"
                        variant="secondary"
                        isCompact
                        onPress={() => setIsConfirming(false)}
                        style={styles.action}
                    />
                    <Button
                        label="Delete palette"
                        variant="danger"
                        isCompact
                        onPress={onDelete}
                        style={styles.action}
                    />
                </View>
            </View>
        );
    }
    return (
        <View style={styles.editor}>
            <TextField
                label="Palette name"
                defaultValue={initialName}
                placeholder={initialName}
                maxLength={MAX_NAME_LENGTH}
                selectTextOnFocus
                returnKeyType="done"
                onChangeText={(name) => onChange({ name: name.trim() || initialName })}
            />
            <SwatchGrid>
                {palette.colors.map((color) => (
                    <IconButton
                        key={color}
                        icon="close"
                        size={18}
                        label={`Remove ${getColorName(color)}`}
                        color={colord(color).isLight() ? colors.text : colors.surface}
                        onPress={() =>
                            onChange({ colors: palette.colors.filter((otherColor) => otherColor !== color) })
                        }
                        style={[styles.swatch, { backgroundColor: color }]}
                    />
                ))}
            </SwatchGrid>
            <View style={styles.actions}>
                <Button
                    label="Delete"
                    variant="secondary"
                    isCompact
                    onPress={() => setIsConfirming(true)}
                    style={styles.action}
                />
                <Button label="Done" isCompact onPress={onDone} style={styles.action} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: spacing.lg, padding: spacing.sm },
    swatch: { borderWidth: 1, borderColor: colors.pressedOverlay },
    actions: { flexDirection: 'row', gap: spacing.sm },
    action: { flex: 1 },
});
