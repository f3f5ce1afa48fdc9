import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme';
import { formatMonthlyEquivalent, getSavingsPercent, PLAN_IDS, PLAN_PERIODS } from '../../utilities/account/plans';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';

function PlanOption({ plan, savingsPercent, isSelected, isDisabled, isCompact, onPress }) {
    const { title, unit } = PLAN_PERIODS[plan.period];
    const monthlyEquivalent = formatMonthlyEquivalent(plan);
    return (
        <AppPressable
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.option, isSelected && styles.selected]}
        >
            <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={22}
                color={isSelected ? colors.primary : colors.secondaryText}
            />
            <View style={[styles.details, !isCompact && styles.detailsRow]}>
                <View style={styles.name}>
                    <AppText variant="bodyBold">{title}</AppText>
                    {savingsPercent > 0 && <Badge label={`Save ${savingsPercent}%`} backgroundColor={colors.reward} />}
                </View>
                <View style={!isCompact && styles.trailingPrice}>
                    <AppText variant="bodyBold">{`${plan.displayPrice} / ${unit}`}</AppText>
                    {monthlyEquivalent && (
                        <AppText
                            variant="footnote"
                            color={colors.secondaryText}
                        >{`That’s ${monthlyEquivalent} a month`}</AppText>
                    )}
                </View>
            </View>
        </AppPressable>
    );
}

/** Shows placeholders while `plans` is undefined. */
export default function PlanList({ plans, selectedPlanId, isDisabled, isCompact, onSelect }) {
    if (!plans) {
        return (
            <View accessible role="progressbar" aria-label="Loading plans" style={styles.list}>
                {PLAN_IDS.map((planId) => (
                    <View key={planId} style={[styles.option, styles.placeholder]}>
                        <View style={styles.placeholderText} />
                        <View style={styles.placeholderText} />
                    </View>
                ))}
            </View>
        );
    }
    return (
        <View role="radiogroup" aria-label="Plans" style={styles.list}>
            {plans.map((plan) => (
                <PlanOption
                    key={plan.id}
                    plan={plan}
                    savingsPercent={getSavingsPercent(plan, plans)}
                    isSelected={plan.id === selectedPlanId}
                    isDisabled={isDisabled}
                    isCompact={isCompact}
                    onPress={() => onSelect(plan.id)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm, marginBottom: spacing.xs },
    option: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.option,
        borderWidth: 2,
        borderColor: colors.workspace,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.selectedTint },
    details: { flex: 1 },
    detailsRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    name: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    trailingPrice: { alignItems: 'flex-end' },
    placeholder: { justifyContent: 'space-between' },
    placeholderText: { width: '30%', height: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.workspace },
});
