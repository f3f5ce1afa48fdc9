import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

const SUSPENSION_TITLES = { 'on-hold': 'Premium on hold', paused: 'Premium paused' };

export default function MembershipCard({ email, hasPremium, expiresAt, suspension, onManage, onSeePlans }) {
    const inactiveTitle = suspension ? SUSPENSION_TITLES[suspension.reason] : 'No subscription';

    return (
        <Card isList>
            <View style={styles.summary}>
                <View style={[styles.avatar, { backgroundColor: hasPremium ? colors.reward : colors.accent }]}>
                    <Icon name={hasPremium ? 'crown' : 'account'} size={30} />
                </View>
                <View style={styles.labels}>
                    <AppText variant="heading">{hasPremium ? 'Linnet Premium' : inactiveTitle}</AppText>
                    {Boolean(email) && (
                        <AppText
                            variant="caption"
                            color={colors.secondaryText}
                            numberOfLines={1}
                            ellipsizeMode="middle"
                        >
                            {email}
                        </AppText>
                    )}
                </View>
            </View>
            {!hasPremium && !suspension && (
                <ListRow
                    hasDivider
                    icon="crown-outline"
                    title="Get Premium"
                    subtitle="See the plans"
                    onPress={onSeePlans}
                />
            )}
            <ListRow
                hasDivider
                icon="credit-card-outline"
                title="Manage subscription"
                subtitle={hasPremium && expiresAt && `Paid through ${dayjs(expiresAt).format('MMM D, YYYY')}`}
                onPress={onManage}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
    avatar: { padding: spacing.md, borderRadius: radii.pill },
    labels: { flex: 1 },
});
