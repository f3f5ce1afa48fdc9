import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing, typography } from '../styles/theme';
import { useDialog } from './useDialog';

const CANCEL_CHOICE = { label: 'Cancel', icon: 'close' };

function renderIcon({ icon, isDestructive }) {
    return <MaterialCommunityIcons name={icon} size={24} color={isDestructive ? colors.danger : colors.text} />;
}

// The library's rows have a fixed height and take no `maxFontSizeMultiplier`.
function getLabelStyle(fontScale) {
    const { fontFamily, fontSize } = typography.bodyBold;
    const reduction = Math.min(1, sizes.maxBarFontScale / fontScale);
    return { flexShrink: 1, fontFamily, fontSize: fontSize * reduction, color: colors.text };
}

/** Returns `showChoices(title, choices)`, an action sheet of `{ label, icon, isDestructive, onSelect }` choices. */
export function useChoiceSheet() {
    const { showActionSheet } = useDialog();
    const { top, bottom } = useSafeAreaInsets();
    const { height, fontScale } = useWindowDimensions();

    // On Android the library calls back before its closed state has rendered, and drops a sheet that opens until then.
    const [selectedChoice, setSelectedChoice] = useState(null);
    useEffect(() => {
        selectedChoice?.onSelect();
    }, [selectedChoice]);

    return function showChoices(title, choices) {
        setSelectedChoice(null);
        const rows = [...choices, CANCEL_CHOICE];
        showActionSheet(
            {
                title,
                options: rows.map(({ label }) => label),
                icons: rows.map(renderIcon),
                cancelButtonIndex: choices.length,
                destructiveButtonIndex: rows.flatMap(({ isDestructive }, index) => (isDestructive ? [index] : [])),
                destructiveColor: colors.danger,
                containerStyle: { ...styles.sheet, maxHeight: height - top, paddingBottom: bottom + spacing.sm },
                titleTextStyle: styles.title,
                textStyle: getLabelStyle(fontScale),
            },
            (index) => setSelectedChoice(choices[index]),
        );
    };
}

const styles = StyleSheet.create({
    sheet: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.contentWidth,
        padding: spacing.sm,
        borderTopLeftRadius: radii.panel,
        borderTopRightRadius: radii.panel,
    },
    title: { ...typography.heading, color: colors.text },
});
