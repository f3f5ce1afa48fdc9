import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../styles/theme';
import AlertText from './AlertText';
import AppText from './AppText';
import Icon from './Icon';

/** A labelled TextInput with its `error` text below. Other props, `ref` included, go to the TextInput. */
export default function TextField({ label, isLabelHidden, icon, error, onBlur, style, inputStyle, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.field, style]}>
            {!isLabelHidden && <AppText variant="bodyBold">{label}</AppText>}
            <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
                {icon && <Icon name={icon} size={22} color={colors.secondaryText} />}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.secondaryText}
                    cursorColor={colors.primary}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={[styles.input, inputStyle]}
                    {...inputProps}
                />
            </View>
            {Boolean(error) && <AlertText message={error} variant="caption" color={colors.danger} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.field,
        borderWidth: 2,
        borderColor: colors.background,
        backgroundColor: colors.background,
    },
    focusedBox: { borderColor: colors.text },
    invalidBox: { borderColor: colors.danger },
    // The box draws the focus indicator, so the input has no outline of its own.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        paddingVertical: spacing.md,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
