import * as skia from '@shopify/react-native-skia';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { drawCover } from '../../graphics/books/drawCover';
import { renderPage, THUMBNAIL_LONG_EDGE } from '../../graphics/page/renderPage';
import { encodePreview } from '../../graphics/print/previewImage';
import { colors } from '../../styles/theme';

const DEBOUNCE_MS = 300;

async function renderCover(cover, signal) {
    await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
    if (signal.aborted) {
        return null;
    }
    return encodePreview(skia, renderPage(skia, { lineArt: drawCover(cover) }, { longEdge: THUMBNAIL_LONG_EDGE }));
}

/** Fills its parent with the cover of `book`. It is redrawn when typing pauses. */
export default function CoverImage({ book: { title, coverSceneId } }) {
    const { data: image } = useQuery({
        queryKey: ['bookCover', title, coverSceneId],
        queryFn: ({ signal }) => renderCover({ title, coverSceneId }, signal),
        placeholderData: keepPreviousData,
        networkMode: 'always',
        staleTime: Infinity,
    });

    return image ? (
        <Image source={image.uri} cachePolicy="none" contentFit="contain" style={StyleSheet.absoluteFill} />
    ) : (
        <ActivityIndicator aria-hidden color={colors.secondaryText} style={StyleSheet.absoluteFill} />
    );
}
