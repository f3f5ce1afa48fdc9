import { Image } from 'expo-image';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANALYSIS_PROGRESS } from '../../graphics/editing/drafter';
import { drawPageView } from '../../graphics/editing/drawViews';
import { colors, shadows, spacing } from '../../styles/theme';
import AspectFitView from '../AspectFitView';
import CornerButton from '../create/CornerButton';
import DraftNotice from '../create/DraftNotice';
import PictureView from '../create/PictureView';
import ProgressCard from '../create/ProgressCard';

function PageSheet({ lineArt }) {
    const drawSheet = useCallback((skia, canvas) => drawPageView(skia, canvas, { lineArt }), [lineArt]);
    return (
        <AspectFitView contentSize={lineArt} style={styles.sheetArea}>
            {(size) => (
                <View accessible role="img" aria-label="Your coloring page" style={styles.sheet}>
                    <PictureView draw={drawSheet} contentSize={lineArt} size={size} />
                </View>
            )}
        </AspectFitView>
    );
}

/** Shows the photo at `photoUri` with the `progress` of its conversion, and then the resulting `page`. */
export default function TrialPreview({ photoUri, page, progress }) {
    const [isPhotoShown, setIsPhotoShown] = useState(false);
    const hasInferenceFailed = Boolean(page?.inferenceError);

    return (
        <View style={styles.preview}>
            {page && <DraftNotice page={{ ...page, hasInferenceFailed, hasBackground: hasInferenceFailed }} />}
            {page && !isPhotoShown ? (
                <PageSheet lineArt={page.lineArt} />
            ) : (
                <View accessible role="img" aria-label="Your photo" style={styles.sheetArea}>
                    <Image source={photoUri} cachePolicy="none" contentFit="contain" style={StyleSheet.absoluteFill} />
                </View>
            )}
            {page ? (
                <CornerButton icon="compare" label="Before" isOn={isPhotoShown} onChange={setIsPhotoShown} />
            ) : (
                <ProgressCard
                    label={progress < ANALYSIS_PROGRESS ? 'Finding your subject…' : 'Drawing your page…'}
                    progress={progress}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // Cancels the padding of EditorLayout, which would cut off the sheet's shadow.
    preview: { flex: 1, marginVertical: -spacing.md },
    sheetArea: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.md },
    sheet: { backgroundColor: colors.surface, ...shadows.paper },
});
