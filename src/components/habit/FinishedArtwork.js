import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import AspectFitView from '../AspectFitView';
import StoredThumbnail from '../pages/StoredThumbnail';
import Confetti from './Confetti';

const A4_SIZE = { width: 210, height: 297 };

/** The page as a tilted sheet of paper, as large as the free space allows. */
export default function FinishedArtwork({ page, mediaStore }) {
    const [imageSize, setImageSize] = useState(A4_SIZE);
    return (
        <AspectFitView contentSize={imageSize} style={styles.area}>
            {(size) => (
                <>
                    <Confetti {...size} />
                    <View
                        accessible
                        role="img"
                        aria-label={`Your finished page, ${page.title}`}
                        style={[styles.paper, size]}
                    >
                        <View style={styles.image}>
                            <StoredThumbnail
                                mediaStore={mediaStore}
                                path={page.thumbPath}
                                onLoad={({ source }) => setImageSize(source)}
                            />
                        </View>
                    </View>
                </>
            )}
        </AspectFitView>
    );
}

const styles = StyleSheet.create({
    area: { minHeight: 130, marginHorizontal: spacing.xxl, marginVertical: spacing.sm },
    paper: {
        borderRadius: radii.paper,
        backgroundColor: colors.surface,
        transform: [{ rotate: '-3deg' }],
        ...shadows.paper,
    },
    image: { flex: 1, overflow: 'hidden', borderRadius: radii.paper },
});
