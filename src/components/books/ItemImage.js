import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import StoredThumbnail from '../pages/StoredThumbnail';

/** Fills its parent with the thumbnail of a book's `item`. */
export default function ItemImage({ item: { page, libraryItem }, mediaStore }) {
    return page ? (
        <StoredThumbnail mediaStore={mediaStore} path={page.thumbPath} />
    ) : (
        <Image source={libraryItem.image} contentFit="contain" style={StyleSheet.absoluteFill} />
    );
}
