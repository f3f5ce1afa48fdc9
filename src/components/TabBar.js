import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import MarkerDot from './MarkerDot';

const TAB_ICONS = { Home: 'home', Library: 'book-open-page-variant', Quiz: 'cards', Settings: 'cog' };

/** A tab's `tabBarBadge` option shows a dot, and is spoken after the tab's name. */
export default function TabBar({ state, descriptors, navigation, insets }) {
    function selectTab(route) {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
    }

    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View role="tablist" style={styles.tabs}>
                {state.routes.map((route, index) => {
                    const isSelected = index === state.index;
                    const color = isSelected ? colors.link : colors.secondaryText;
                    const { tabBarBadge } = descriptors[route.key].options;
                    return (
                        <AppPressable
                            key={route.key}
                            role="tab"
                            aria-label={tabBarBadge ? `${route.name}, ${tabBarBadge}` : route.name}
                            aria-selected={isSelected}
                            onPress={() => selectTab(route)}
                            style={styles.tab}
                        >
                            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                                <Icon name={TAB_ICONS[route.name]} color={color} />
                                {tabBarBadge && <MarkerDot style={styles.marker} />}
                            </View>
                            <AppText variant="badge" color={color} maxFontSizeMultiplier={sizes.maxBarFontScale}>
                                {route.name}
                            </AppText>
                        </AppPressable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { alignItems: 'center', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.workspace },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.contentWidth },
    tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
    indicator: {
        width: 60,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    selectedIndicator: { backgroundColor: colors.selectedTint },
    marker: { top: -1, right: 12 },
});
