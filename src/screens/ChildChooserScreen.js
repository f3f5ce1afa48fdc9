import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CategoryBar from '../components/child/CategoryBar';
import PictureGrid from '../components/child/PictureGrid';
import StoredThumbnail from '../components/pages/StoredThumbnail';
import { useBlankThumbnail } from '../hooks/child/useBlankThumbnail';
import { CHILD_FAILURE_MESSAGE } from '../hooks/child/useChildCanvasActions';
import { useChildCopy } from '../hooks/child/useChildCopy';
import { useExitChildMode } from '../hooks/child/useExitChildMode';
import { useAction } from '../hooks/useAction';
import { useBackHandler } from '../hooks/useBackHandler';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { colors } from '../styles/theme';
import { listChildPictures } from '../utilities/child/childPictures';

const IMAGE_PROPS = { contentFit: 'contain', cachePolicy: 'memory', style: StyleSheet.absoluteFill };

function BlankThumbnail({ page }) {
    return <Image source={useBlankThumbnail(page)} {...IMAGE_PROPS} />;
}

export default function ChildChooserScreen({ navigation }) {
    const { mediaStore } = useServices();
    const pages = useStoreState('pages', (state) => state.pages);
    const copies = useStoreState('childMode', (state) => state.copies);
    const getChildCopy = useChildCopy();
    const exitChildMode = useExitChildMode();
    const [category, setCategory] = useState('drawings');
    const picturesByCategory = listChildPictures(pages, copies);
    const categories = Object.keys(picturesByCategory).filter((name) => picturesByCategory[name].length > 0);

    const [openPicture] = useAction(
        async (picture) => {
            if (navigation.isFocused()) {
                const copy = await getChildCopy(picture);
                navigation.navigate('ChildCanvas', { pageId: copy.id });
            }
        },
        { failureMessage: CHILD_FAILURE_MESSAGE },
    );
    // An unhandled Back would close the app and leave the child on the launcher.
    useBackHandler(true, () => {});

    function renderImage({ copy, libraryItem, page }) {
        if (copy) {
            return <StoredThumbnail mediaStore={mediaStore} path={copy.thumbPath} />;
        }
        return libraryItem ? <Image source={libraryItem.image} {...IMAGE_PROPS} /> : <BlankThumbnail page={page} />;
    }

    return (
        <View style={styles.screen}>
            <CategoryBar
                categories={categories}
                selectedCategory={category}
                onSelect={setCategory}
                onExit={exitChildMode}
            />
            <PictureGrid
                key={category}
                pictures={picturesByCategory[category]}
                renderImage={renderImage}
                onOpen={openPicture}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.accent },
});
