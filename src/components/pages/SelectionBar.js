import { StyleSheet, View } from 'react-native';
import { colors, shadows, sizes, spacing } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';
import Button from '../Button';

export default function SelectionBar({ selectedCount, areAllSelected, onToggleAll, onPrint }) {
    return (
        <View style={styles.bar}>
            <Button
                variant="secondary"
                isCompact
                maxFontSizeMultiplier={sizes.maxBarFontScale}
                label={areAllSelected ? 'Deselect all' : 'Select all'}
                onPress={onToggleAll}
            />
            <Button
                isCompact
                icon="printer"
                maxFontSizeMultiplier={sizes.maxBarFontScale}
                label={selectedCount > 0 ? `Print ${formatCount(selectedCount, 'page')}` : 'Choose pages'}
                isDisabled={selectedCount === 0}
                onPress={onPrint}
                style={styles.printButton}
            />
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
    printButton: { flexGrow: 1, maxWidth: sizes.sidePanelWidth },
});
