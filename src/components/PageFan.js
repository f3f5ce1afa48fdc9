import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../styles/theme';

const PAGE_ASPECT_RATIO = 840 / 1188;
// Back to front. Offsets are fractions of the fan's height.
const PAGES = [
    { source: require('../../assets/artwork/rocket.png'), x: -0.38, y: 0.08, rotate: '-12deg' },
    { source: require('../../assets/artwork/cupcake.png'), x: 0.38, y: 0.08, rotate: '12deg' },
    { source: require('../../assets/artwork/songbird.png'), x: 0, y: 0, rotate: '0deg' },
];

/** Three sample pages, about 1.55 times as wide as `height`. */
export default function PageFan({ height = 236, style }) {
    const pageHeight = height * 0.86;
    const pageSize = { width: pageHeight * PAGE_ASPECT_RATIO, height: pageHeight };
    return (
        <View aria-hidden style={[styles.fan, { height }, style]}>
            {PAGES.map(({ source, x, y, rotate }) => (
                <View
                    key={rotate}
                    style={[
                        styles.page,
                        pageSize,
                        { transform: [{ translateX: x * height }, { translateY: y * height }, { rotate }] },
                    ]}
                >
                    <Image source={source} style={styles.image} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    fan: { alignSelf: 'stretch', alignItems: 'center' },
    page: { position: 'absolute', borderRadius: radii.paper, backgroundColor: colors.surface, ...shadows.paper },
    image: { flex: 1, borderRadius: radii.paper },
});
