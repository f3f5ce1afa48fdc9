import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../components/Button';
import Chip from '../components/Chip';
import PageGrid from '../components/pages/PageGrid';
import Screen from '../components/Screen';
import { CREATE_PAGE_FAILURE, useCreatePage } from '../hooks/pages/useCreatePage';
import { useSelection } from '../hooks/pages/useSelection';
import { useAction } from '../hooks/useAction';
import { spacing } from '../styles/theme';
import { CATEGORY_LABELS, listLibraryItems } from '../utilities/pages/library';

export default function LibraryScreen({ navigation }) {
    const [category, setCategory] = useState('all');
    const selection = useSelection();
    const createPage = useCreatePage();

    const [openCopy] = useAction(
        async ({ id, title, loadLineArt }) => {
            // The second tap of a double tap can land while Canvas slides in.
            if (navigation.isFocused()) {
                const page = await createPage({ title, source: 'library', libraryItemId: id, lineArt: loadLineArt() });
                navigation.navigate('Canvas', { pageId: page.id });
            }
        },
        { failureMessage: CREATE_PAGE_FAILURE },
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
                items={listLibraryItems(category)}
                renderImage={(item) => (
                    <Image source={item.image} contentFit="contain" style={StyleSheet.absoluteFill} />
                )}
                selection={selection}
                onOpen={openCopy}
                onPrint={(libraryItemIds) => navigation.navigate('Print', { libraryItemIds })}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    chipRow: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
