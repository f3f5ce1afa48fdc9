import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

export default function MembershipCard({ email, hasPremium, expiresAt, onManage, onSeePlans }) {
    return (
        <Card isList>
            <View style={styles.summary}>
                <View style={[styles.avatar, { backgroundColor: hasPremium ? colors.reward : colors.accent }]}>
                    <Icon name={hasPremium ? 'crown' : 'account'} size={30} />
                </View>
                <View style={styles.labels}>
                    <AppText variant="heading">{hasPremium ? 'Linnet Premium' : 'No subscription'}</AppText>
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
            {!hasPremium && (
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
