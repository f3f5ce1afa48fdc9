import * as skia from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { drawDailyPage } from '../../graphics/daily/drawDailyPage';
import { renderPage, THUMBNAIL_LONG_EDGE } from '../../graphics/page/renderPage';
import { encodePreview, PREVIEW_LONG_EDGE } from '../../graphics/print/previewImage';
import { createTaskQueue } from '../../scheduling/taskQueue';
import { yieldToEventLoop } from '../../scheduling/yieldToEventLoop';
import { colors } from '../../styles/theme';
import StoredThumbnail from '../pages/StoredThumbnail';

const FADE_DURATION_MS = 150;

// Pages are drawn one at a time, with a pause for touches before each step. One that has left the screen is skipped.
const enqueue = createTaskQueue();

async function renderDailyPage({ date, level }, longEdge, signal) {
    await yieldToEventLoop();
    const lineArt = !signal.aborted && drawDailyPage(date, level);
    await yieldToEventLoop();
    return signal.aborted ? null : encodePreview(skia, renderPage(skia, { lineArt }, { longEdge }));
}

/** Fills its parent with the user's copy of a daily `item`, or with its blank page. */
export default function DailyImage({ item, mediaStore, isLarge }) {
    const longEdge = isLarge ? PREVIEW_LONG_EDGE : THUMBNAIL_LONG_EDGE;
    const { data: image } = useQuery({
        queryKey: ['dailyImage', item.id, longEdge],
        queryFn: ({ signal }) => enqueue(() => renderDailyPage(item, longEdge, signal)),
        enabled: !item.page,
        networkMode: 'always',
        staleTime: Infinity,
    });

    if (item.page) {
        return <StoredThumbnail mediaStore={mediaStore} path={item.page.thumbPath} />;
    }
    return image ? (
        <Image
            testID="daily-image"
            source={image.uri}
            cachePolicy="none"
            contentFit="contain"
            transition={FADE_DURATION_MS}
            style={StyleSheet.absoluteFill}
        />
    ) : (
        <ActivityIndicator aria-hidden color={colors.secondaryText} style={StyleSheet.absoluteFill} />
    );
}
