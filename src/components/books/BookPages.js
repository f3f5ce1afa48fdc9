import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, shadows, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import Badge from '../Badge';
import ItemImage from './ItemImage';

const CELL_PADDING = spacing.xs;

/** A book's numbered `items`, followed by the `waitingPhotos`, of which the first is being converted. */
export default function BookPages({ items, waitingPhotos, columnCount, selectedId, onToggle, mediaStore }) {
    const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];
    return (
        <View style={styles.grid}>
            {items.map((item, index) => (
                <View key={item.id} style={cellStyle}>
                    <AppPressable
                        role="radio"
                        aria-label={`Page ${index + 1}, ${(item.page ?? item.libraryItem).title}`}
                        aria-checked={item.id === selectedId}
                        onPress={() => onToggle(item.id)}
                        style={[styles.tile, item.id === selectedId && styles.selectedTile]}
                    >
                        <View style={styles.picture}>
                            <ItemImage item={item} mediaStore={mediaStore} />
                        </View>
                        <Badge label={index + 1} style={styles.number} />
                    </AppPressable>
                </View>
            ))}
            {waitingPhotos.map(({ number, uri }, index) => (
                <View key={number} aria-hidden style={cellStyle}>
                    <View style={styles.tile}>
                        <View style={styles.picture}>
                            <Image source={uri} cachePolicy="none" style={[StyleSheet.absoluteFill, styles.photo]} />
                            {index === 0 && <ActivityIndicator size="large" color={colors.primary} />}
                        </View>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { padding: CELL_PADDING },
    tile: {
        padding: spacing.xxs,
        borderRadius: radii.field,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.surface,
        ...shadows.card,
    },
    selectedTile: { borderColor: colors.primary },
    picture: { aspectRatio: 840 / 1188, justifyContent: 'center', overflow: 'hidden', borderRadius: radii.paper },
    photo: { opacity: opacities.disabled },
    number: { position: 'absolute', left: spacing.xxs, bottom: spacing.xxs },
});
