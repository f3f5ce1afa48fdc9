import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../components/Button';
import Chip from '../components/Chip';
import PageGrid from '../components/pages/PageGrid';
import StoredThumbnail from '../components/pages/StoredThumbnail';
import Screen from '../components/Screen';
import { useOpenCopy } from '../hooks/pages/useOpenCopy';
import { useSelection } from '../hooks/pages/useSelection';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { spacing } from '../styles/theme';
import { CATEGORY_LABELS, listLibraryItems } from '../utilities/pages/library';
import { getProgress } from '../utilities/pages/progress';

function addProgress(item, pages) {
    const { startedPage, hasFinishedCopy } = getProgress(pages, item.id);
    return { ...item, startedPage, status: hasFinishedCopy && !startedPage ? 'finished' : undefined };
}

export default function LibraryScreen({ navigation }) {
    const [category, setCategory] = useState('all');
    const selection = useSelection();
    const { mediaStore } = useServices();
    const pages = useStoreState('pages', (state) => state.pages);
    const [openCopy] = useOpenCopy(({ id, title, loadLineArt }) => ({
        title,
        source: 'library',
        libraryItemId: id,
        lineArt: loadLineArt(),
    }));

    // Selected pages print blank, so they are shown blank.
    const items = listLibraryItems(category).map((item) => (selection.isSelecting ? item : addProgress(item, pages)));
    const renderImage = ({ image, startedPage }) =>
        startedPage ? (
            <StoredThumbnail mediaStore={mediaStore} path={startedPage.thumbPath} />
        ) : (
            <Image source={image} contentFit="contain" style={StyleSheet.absoluteFill} />
        );

    const selectButton = selection.isSelecting ? (
        <Button variant="header" label="Cancel" onPress={selection.stopSelecting} />
    ) : (
        <Button variant="header" label="Select" onPress={() => selection.selectIds([])} />
    );

    return (
        <Screen title="Library" action={selectButton}>
            <ScrollView
                horizontal
                role="radiogroup"
                aria-label="Category"
                showsHorizontalScrollIndicator={false}
                style={styles.chipRow}
                contentContainerStyle={styles.chips}
            >
                {Object.entries(CATEGORY_LABELS).map(([name, label]) => (
                    <Chip key={name} label={label} isSelected={name === category} onPress={() => setCategory(name)} />
                ))}
            </ScrollView>
            <PageGrid
                key={category}
                items={items}
                renderImage={renderImage}
                selection={selection}
                onOpen={openCopy}
                onContinue={(page) => navigation.navigate('Canvas', { pageId: page.id })}
                onPrint={(libraryItemIds) => navigation.navigate('Print', { libraryItemIds })}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    chipRow: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
