import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../styles/theme';
import AspectFitView from './AspectFitView';

/** Shows `image`, a `{ uri, width, height }`, as a sheet of paper that fills the free space. */
export default function PaperImage({ image, label, style }) {
    return (
        <AspectFitView contentSize={image} style={style}>
            {(size) => (
                <View accessible role="img" aria-label={label} style={[styles.paper, size]}>
                    <Image source={image.uri} cachePolicy="none" contentFit="fill" style={styles.image} />
                </View>
            )}
        </AspectFitView>
    );
}

const styles = StyleSheet.create({
    paper: { borderRadius: radii.paper, backgroundColor: colors.surface, ...shadows.paper },
    image: { flex: 1, borderRadius: radii.paper },
});
