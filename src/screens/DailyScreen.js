import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import DailyImage from '../components/daily/DailyImage';
import TodayCard from '../components/daily/TodayCard';
import PageGrid from '../components/pages/PageGrid';
import Screen from '../components/Screen';
import { useDailyItems } from '../hooks/daily/useDailyItems';
import { useOpenDailyItem } from '../hooks/daily/useOpenDailyItem';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { spacing } from '../styles/theme';
import { PAST_DAY_COUNT } from '../utilities/daily/dailyItems';

export default function DailyScreen({ navigation }) {
    const { mediaStore } = useServices();
    const { bottom } = useSafeAreaInsets();
    const setLevel = useStoreState('dailySettings', (state) => state.setLevel);
    const { todayItem, listPastItems } = useDailyItems();
    const { openItem, isOpening } = useOpenDailyItem();

    const header = (
        <View style={styles.header}>
            <TodayCard
                item={todayItem}
                image={<DailyImage item={todayItem} mediaStore={mediaStore} isLarge />}
                isOpening={isOpening}
                onOpen={() => openItem(todayItem)}
                onChangeLevel={setLevel}
            />
            <AppText role="heading" variant="heading">
                Past {PAST_DAY_COUNT} days
            </AppText>
        </View>
    );

    return (
        <Screen title="Today’s page" onBack={navigation.goBack}>
            <PageGrid
                items={listPastItems()}
                renderImage={(item) => <DailyImage item={item} mediaStore={mediaStore} />}
                onOpen={openItem}
                header={header}
                footer={<View style={{ height: bottom }} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.lg, paddingTop: spacing.sm },
});
