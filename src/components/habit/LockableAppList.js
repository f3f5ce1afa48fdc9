import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { searchApps } from '../../utilities/habit/appLock';
import AppText from '../AppText';
import Badge from '../Badge';
import ListRow from '../ListRow';
import LoadingView from '../LoadingView';
import StateView from '../StateView';
import TextField from '../TextField';
import Toggle from '../Toggle';

const AppRow = memo(function AppRow({ app, isLocked, onChangeLocked }) {
    return (
        <View style={styles.surface}>
            <ListRow
                hasDivider
                leading={<Image aria-hidden source={app.iconUri} cachePolicy="memory" style={styles.appIcon} />}
                title={app.label}
                trailing={
                    <Toggle
                        label={`Lock ${app.label}`}
                        value={isLocked}
                        onChange={(value) => onChangeLocked(app.packageName, value)}
                    />
                }
            />
        </View>
    );
});

/** `status` is 'pending', 'error' or 'success'. `header` scrolls with the list. */
export default function LockableAppList({ header, status, apps = [], lockedPackages, onChangeLocked, onRetry }) {
    const [query, setQuery] = useState('');
    const { bottom } = useSafeAreaInsets();
    const isLocked = ({ packageName }) => lockedPackages.includes(packageName);
    const lockedCount = apps.filter(isLocked).length;

    return (
        <FlatList
            data={searchApps(apps, query)}
            keyExtractor={({ packageName }) => packageName}
            renderItem={({ item }) => <AppRow app={item} isLocked={isLocked(item)} onChangeLocked={onChangeLocked} />}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    <View style={[styles.surface, styles.cardTop]}>
                        <View style={styles.titleRow}>
                            <AppText role="heading" variant="heading">
                                Apps to lock
                            </AppText>
                            {lockedCount > 0 && <Badge label={`${lockedCount} chosen`} />}
                        </View>
                        <TextField
                            isLabelHidden
                            label="Search apps"
                            placeholder="Search apps"
                            icon="magnify"
                            value={query}
                            onChangeText={setQuery}
                            autoCapitalize="none"
                            autoCorrect={false}
                            enterKeyHint="search"
                        />
                    </View>
                </View>
            }
            ListEmptyComponent={
                <View style={styles.surface}>
                    <EmptyList
                        status={status}
                        hasApps={apps.length > 0}
                        onRetry={onRetry}
                        onClearSearch={() => setQuery('')}
                    />
                </View>
            }
            ListFooterComponent={
                <View style={[styles.surface, styles.cardBottom]}>
                    <AppText variant="footnote" color={colors.secondaryText} isCentered>
                        Linnet, Settings, Phone, emergency apps and your home screen are never locked.
                    </AppText>
                </View>
            }
        />
    );
}

function EmptyList({ status, hasApps, onRetry, onClearSearch }) {
    if (status === 'pending') {
        return <LoadingView message="Finding your apps…" />;
    }
    if (status === 'error') {
        return (
            <StateView
                icon="alert-circle-outline"
                title="Your apps didn’t load"
                message="The ones you already chose haven’t changed."
                actionLabel="Try again"
                onAction={onRetry}
            />
        );
    }
    if (hasApps) {
        return (
            <StateView
                icon="magnify"
                title="No apps match"
                message="Check the spelling or try a shorter name."
                actionLabel="Clear search"
                onAction={onClearSearch}
            />
        );
    }
    return (
        <StateView
            icon="apps"
            title="No apps to lock"
            message="Apps you install will appear here."
            actionLabel="Check again"
            onAction={onRetry}
        />
    );
}

const styles = StyleSheet.create({
    content: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center', padding: spacing.lg },
    header: { gap: spacing.md },
    surface: { backgroundColor: colors.surface },
    cardTop: {
        gap: spacing.md,
        padding: spacing.lg,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    cardBottom: { padding: spacing.lg, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    appIcon: { width: 38, height: 38 },
});
