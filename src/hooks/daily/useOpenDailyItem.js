import { useNavigation } from '@react-navigation/native';
import { drawDailyPage } from '../../graphics/daily/drawDailyPage';
import { useOpenCopy } from '../pages/useOpenCopy';

/** Returns `{ openItem(item), isOpening }`. An item opens its existing copy, and gets one if it has none. */
export function useOpenDailyItem() {
    const navigation = useNavigation();
    const [openCopy, { isPending }] = useOpenCopy(({ id, title, date, level }) => ({
        title,
        source: 'daily',
        libraryItemId: id,
        lineArt: drawDailyPage(date, level),
    }));
    const openItem = (item) => (item.page ? navigation.navigate('Canvas', { pageId: item.page.id }) : openCopy(item));
    return { openItem, isOpening: isPending };
}
