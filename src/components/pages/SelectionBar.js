import { StyleSheet, View } from 'react-native';
import { colors, shadows, sizes, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import { formatCount } from '../../utilities/formatCount';
import Button from '../Button';
import IconButton from '../IconButton';

export default function SelectionBar({ selectedCount, areAllSelected, onToggleAll, onPrint, onDelete }) {
    const { isNarrow } = useWindowLayout();
    return (
        <View style={styles.bar}>
            <Button
                variant="text"
                isCompact
                maxFontSizeMultiplier={sizes.maxBarFontScale}
                label={areAllSelected ? 'Deselect all' : 'Select all'}
                onPress={onToggleAll}
            />
            <Button
                isCompact
                icon={isNarrow ? undefined : 'printer'}
                maxFontSizeMultiplier={sizes.maxBarFontScale}
                label={selectedCount > 0 ? `Print ${formatCount(selectedCount, 'page')}` : 'Choose pages'}
                isDisabled={selectedCount === 0}
                onPress={onPrint}
                style={styles.printButton}
            />
            {onDelete && (
                <IconButton
                    icon="trash-can-outline"
                    label="Delete selected pages"
                    color={colors.danger}
                    isDisabled={selectedCount === 0}
                    onPress={onDelete}
                    style={styles.deleteButton}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        backgroundColor: colors.surface,
        ...shadows.panel,
    },
    deleteButton: { backgroundColor: colors.dangerTint },
    printButton: { flexGrow: 1, maxWidth: sizes.sidePanelWidth },
});
