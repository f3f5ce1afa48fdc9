import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import Button from '../Button';
import LabeledIconButton from '../LabeledIconButton';
import SegmentedControl from '../SegmentedControl';

const COMPARISON_OPTIONS = [
    { value: 'before', label: 'Before' },
    { value: 'after', label: 'After' },
];

/** Before, After and Clean up below the preview in `children`, or beside it in a short window. */
export default function PreviewTools({ view, canCleanUp, onChangeView, children }) {
    const { isShort } = useWindowLayout();
    const cleanUpProps = {
        icon: 'eraser',
        label: 'Clean up',
        isDisabled: !canCleanUp,
        onPress: () => onChangeView('cleanUp'),
    };

    if (isShort) {
        const otherOption = COMPARISON_OPTIONS.find(({ value }) => value !== view);
        return (
            <View style={styles.sideBySide}>
                {children}
                <View style={styles.toolColumn}>
                    <LabeledIconButton
                        icon="compare"
                        label={otherOption.label}
                        onPress={() => onChangeView(otherOption.value)}
                    />
                    <LabeledIconButton {...cleanUpProps} />
                </View>
            </View>
        );
    }
    return (
        <>
            {children}
            <View style={styles.toolRow}>
                <SegmentedControl label="Preview" options={COMPARISON_OPTIONS} value={view} onChange={onChangeView} />
                <Button variant="secondary" isCompact {...cleanUpProps} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flex: 1, flexDirection: 'row' },
    toolColumn: { justifyContent: 'center', gap: spacing.md, paddingRight: spacing.lg },
    toolRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.sm,
        marginTop: spacing.xs,
    },
});
