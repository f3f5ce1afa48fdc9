import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, shadows } from '../../styles/theme';
import AspectFitView from '../AspectFitView';
import StoredThumbnail from '../pages/StoredThumbnail';
import Confetti from './Confetti';

const A4_SIZE = { width: 210, height: 297 };

/** The page as large as the free space allows: its thumbnail, until `artwork` from useFinishedPicture covers that. */
export default function FinishedArtwork({ page, artwork, mediaStore, style }) {
    const [thumbnailSize, setThumbnailSize] = useState(A4_SIZE);
    return (
        <AspectFitView contentSize={artwork?.size ?? thumbnailSize} style={style}>
            {(size) => (
                <>
                    <Confetti {...size} />
                    <View
                        accessible
                        role="img"
                        aria-label={`Your finished page, ${page.title}`}
                        style={[styles.paper, size]}
                    >
                        <StoredThumbnail
                            mediaStore={mediaStore}
                            path={page.thumbPath}
                            onLoad={({ source }) => setThumbnailSize(source)}
                        />
                        {artwork && (
                            <Canvas colorSpace="srgb" style={size}>
                                <Group transform={[{ scale: size.width / artwork.size.width }]}>
                                    <Picture picture={artwork.picture} />
                                </Group>
                            </Canvas>
                        )}
                    </View>
                </>
            )}
        </AspectFitView>
    );
}

const styles = StyleSheet.create({
    paper: { backgroundColor: colors.surface, ...shadows.paper },
});
