import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import AspectFitView from '../AspectFitView';

const A4_SIZE = { width: 210, height: 297 };
// In page heights: the edge of the square photo, and how far it extends beyond the page's left edge.
const PHOTO_SIZE = 0.44;
const PHOTO_OVERHANG = 0.38;

/** The trial page with its photo beside it, as large as the free space allows. */
export default function TrialArtwork({ pageUri, photoUri, style }) {
    const [{ width, height }, setPageSize] = useState(A4_SIZE);

    return (
        <AspectFitView contentSize={{ width: width + PHOTO_OVERHANG * height, height }} style={style}>
            {(size) => (
                <View accessible role="img" aria-label="Your photo and its coloring page" style={size}>
                    <View style={[styles.sheet, styles.page, { left: PHOTO_OVERHANG * size.height }]}>
                        <Image
                            source={pageUri}
                            cachePolicy="memory"
                            contentFit="contain"
                            onLoad={({ source }) => setPageSize(source)}
                            style={styles.image}
                        />
                    </View>
                    <View style={[styles.sheet, styles.photo, { width: PHOTO_SIZE * size.height }]}>
                        <Image source={photoUri} cachePolicy="memory" style={styles.image} />
                    </View>
                </View>
            )}
        </AspectFitView>
    );
}

const styles = StyleSheet.create({
    sheet: { position: 'absolute', borderRadius: radii.paper, backgroundColor: colors.surface, ...shadows.paper },
    page: { top: 0, right: 0, bottom: 0, transform: [{ rotate: '3deg' }] },
    photo: { left: 0, bottom: '10%', aspectRatio: 1, padding: spacing.xs, transform: [{ rotate: '-8deg' }] },
    image: { flex: 1, borderRadius: radii.paper },
});
