import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import ChildPressable from './ChildPressable';
import Star from './Star';
import { useChildLayout } from './useChildLayout';

const FRAME_COLORS = [
    colors.reward,
    colors.pink,
    colors.sky,
    colors.orange,
    colors.lavender,
    colors.green,
    colors.primary,
];
const PAPER_ASPECT_RATIO = 840 / 1188;

/** `pictures` (see childPictures.js) in colored frames, without captions. */
export default function PictureGrid({ pictures, renderImage, onOpen }) {
    const { left, right, bottom } = useSafeAreaInsets();
    const { controlSize } = useChildLayout();
    const columnCount = Math.max(2, Math.round(useWindowDimensions().width / (3 * controlSize)));

    const renderItem = ({ item: picture, index }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <ChildPressable
                role="button"
                aria-label={picture.isFinished ? `${picture.title}, finished` : picture.title}
                onPress={() => onOpen(picture)}
                style={[styles.frame, { backgroundColor: FRAME_COLORS[index % FRAME_COLORS.length] }]}
            >
                <View style={styles.paper}>{renderImage(picture)}</View>
                {picture.isFinished && (
                    <View style={styles.star}>
                        <Star size={0.9 * controlSize} />
                    </View>
                )}
            </ChildPressable>
        </View>
    );

    return (
        <FlatList
            key={columnCount}
            data={pictures}
            renderItem={renderItem}
            numColumns={columnCount}
            initialNumToRender={4}
            windowSize={5}
            style={{ marginLeft: left, marginRight: right }}
            contentContainerStyle={[styles.cell, { paddingBottom: bottom + spacing.sm }]}
        />
    );
}

const styles = StyleSheet.create({
    cell: { padding: spacing.sm },
    frame: { padding: spacing.sm, borderRadius: radii.card, ...shadows.card },
    paper: {
        aspectRatio: PAPER_ASPECT_RATIO,
        overflow: 'hidden',
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    star: { position: 'absolute', top: -spacing.sm, right: -spacing.sm, transform: [{ rotate: '14deg' }] },
});
