import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { parseHexColor } from '../../utilities/canvas/shades';
import AlertText from '../AlertText';
import Button from '../Button';
import TextField from '../TextField';

/** Shows `color` and its hex value. Typing a valid value calls `onChange`; confirming it calls `onSubmit`. */
export default function HexField({ color, onChange, onSubmit }) {
    // The typed text is shown until `color` changes by other means.
    const [draft, setDraft] = useState({});
    const { text = color, isRefused } = draft.color === color ? draft : {};

    function changeText(nextText) {
        const typedColor = parseHexColor(nextText);
        setDraft({ text: nextText, color: typedColor ?? color });
        if (typedColor) {
            onChange(typedColor);
        }
    }

    function submitColor() {
        if (parseHexColor(text)) {
            onSubmit(color);
        } else {
            setDraft({ text, color, isRefused: true });
        }
    }

    return (
        <View style={styles.field}>
            <View style={styles.row}>
                <View style={[styles.preview, { backgroundColor: color }]} />
                <TextField
                    label="Hex color"
                    isLabelHidden
                    placeholder="Hex color"
                    value={text}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    selectTextOnFocus
                    returnKeyType="done"
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                    onChangeText={changeText}
                    onSubmitEditing={submitColor}
                    style={styles.input}
                />
                <Button
                    label="Use color"
                    isCompact
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                    onPress={submitColor}
                />
            </View>
            {isRefused && (
                <AlertText
                    message="Type six characters from 0–9 and A–F, like #E41366."
                    variant="caption"
                    color={colors.danger}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    preview: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.pressedOverlay,
    },
    input: { flex: 1 },
});
