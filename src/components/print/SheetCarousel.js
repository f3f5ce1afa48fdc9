import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import SheetPreview from './SheetPreview';

// With several sheets, the neighbors show at the edges.
const SLIDE_WIDTH_FRACTION = 0.76;

export default function SheetCarousel({ sources, options }) {
    const windowSize = useWindowDimensions();
    const [{ width, height }, setSize] = useState(windowSize);
    const [visibleIndex, setVisibleIndex] = useState(0);
    const slideWidth = sources.length > 1 ? Math.min(width, height) * SLIDE_WIDTH_FRACTION : width - spacing.lg;

    function handleScroll({ nativeEvent }) {
        const index = Math.round(nativeEvent.contentOffset.x / slideWidth);
        setVisibleIndex(Math.min(sources.length - 1, Math.max(0, index)));
    }

    return (
        <>
            <FlatList
                horizontal
                scrollEnabled={sources.length > 1}
                data={sources}
                renderItem={({ item }) => (
                    <View style={[styles.slide, { width: slideWidth, height }]}>
                        <SheetPreview source={item} options={options} />
                    </View>
                )}
                initialNumToRender={2}
                windowSize={3}
                snapToInterval={slideWidth}
                decelerationRate="fast"
                showsHorizontalScrollIndicator={false}
                onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
                onScroll={handleScroll}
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
                {sources.length > 1 ? `Page ${visibleIndex + 1} of ${sources.length} · Full page` : 'Full page'}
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
