import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import { clamp } from '../../utilities/clamp';
import AppText from '../AppText';
import SheetPreview from './SheetPreview';

// With several sheets, the neighbors show at the edges.
const SLIDE_WIDTH_FRACTION = 0.76;

/** Shows each different one of `sheets`, which list indexes of `sources`. */
export default function SheetCarousel({ sources, sheets, pagesPerSheet, loadPreview }) {
    const slides = [...new Map(sheets.map((sheet) => [String(sheet), sheet])).values()];
    const fitLabel = pagesPerSheet === 1 ? 'Full page' : 'Two per sheet';
    const windowSize = useWindowDimensions();
    const [{ width, height }, setSize] = useState(windowSize);
    const [visibleIndex, setVisibleIndex] = useState(0);
    const slideWidth = slides.length > 1 ? Math.min(width, height) * SLIDE_WIDTH_FRACTION : width - spacing.lg;
    const sheetNumber = clamp(visibleIndex + 1, 1, slides.length);

    return (
        <>
            <FlatList
                horizontal
                scrollEnabled={slides.length > 1}
                data={slides}
                keyExtractor={String}
                renderItem={({ item }) => (
                    <View style={[styles.slide, { width: slideWidth, height }]}>
                        <SheetPreview
                            firstSource={sources[item[0]]}
                            secondSource={sources[item[1]]}
                            loadPreview={loadPreview}
                        />
                    </View>
                )}
                initialNumToRender={2}
                windowSize={3}
                snapToInterval={slideWidth}
                decelerationRate="fast"
                showsHorizontalScrollIndicator={false}
                onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
                onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / slideWidth))}
                style={styles.carousel}
                contentContainerStyle={{ paddingHorizontal: (width - slideWidth) / 2 }}
            />
            <AppText
                variant="caption"
                color={colors.secondaryText}
                isCentered
                maxFontSizeMultiplier={sizes.maxBarFontScale}
                style={styles.caption}
            >
                {slides.length > 1 ? `${sheetNumber} of ${slides.length} · ${fitLabel}` : fitLabel}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    carousel: { flex: 1 },
    slide: { padding: spacing.sm, paddingBottom: spacing.xl },
    // Overlaps the room that the slides keep for their shadows.
    caption: { marginTop: -spacing.lg },
});
