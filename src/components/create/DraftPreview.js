import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANALYSIS_PROGRESS } from '../../graphics/editing/drafter';
import { drawPageView, drawPhotoView } from '../../graphics/editing/drawViews';
import { colors, shadows, spacing } from '../../styles/theme';
import AspectFitView from '../AspectFitView';
import CornerButton from './CornerButton';
import DraftNotice from './DraftNotice';
import PhotoView, { getFramedSize } from './PhotoView';
import PictureView from './PictureView';
import ProgressCard from './ProgressCard';

function FittedSheet({ label, contentSize, children }) {
    return (
        <AspectFitView contentSize={contentSize} style={styles.sheetArea}>
            {(size) => (
                <View accessible role="img" aria-label={label} style={styles.sheet}>
                    {children(size)}
                </View>
            )}
        </AspectFitView>
    );
}

// The photo takes the position of its lines, so that Before compares the two directly.
function PageSheet({ page: { lineArt, layout }, image, isInverted, isPhotoShown }) {
    const drawSheet = useCallback(
        (skia, canvas) =>
            isPhotoShown
                ? drawPhotoView(skia, canvas, { size: lineArt, photo: { image, transform: layout.photoTransform } })
                : drawPageView(skia, canvas, { lineArt, isInverted }),
        [lineArt, layout, image, isInverted, isPhotoShown],
    );
    return (
        <FittedSheet label={isPhotoShown ? 'Your photo' : 'Your coloring page'} contentSize={lineArt}>
            {(size) => <PictureView draw={drawSheet} contentSize={lineArt} size={size} />}
        </FittedSheet>
    );
}

function getProgressLabel(progress, isSaving) {
    if (isSaving) {
        return 'Saving your page…';
    }
    return progress < ANALYSIS_PROGRESS ? 'Finding your subject…' : 'Drawing your page…';
}

/** Shows the page of `draft`, a result of usePageDraft, or its photo until the first page is drawn. */
export default function DraftPreview({ draft, isSaving, isPhotoShown, onChangePhotoShown, onUpdateRecipe }) {
    const { page, image, recipe, progress, isUpdating } = draft;

    return (
        <View style={styles.preview}>
            {page && <DraftNotice page={page} />}
            <View style={styles.content}>
                {page && (
                    <>
                        <PageSheet
                            page={page}
                            image={image}
                            isInverted={recipe.filter.invert}
                            isPhotoShown={isPhotoShown}
                        />
                        <CornerButton icon="compare" label="Before" isOn={isPhotoShown} onChange={onChangePhotoShown} />
                        {(page.isRedrawn || recipe.isTraced) && !isSaving && (
                            <CornerButton
                                icon="emoticon-happy-outline"
                                label="Cartoon"
                                side="right"
                                isOn={!recipe.isTraced}
                                onChange={(isOn) => onUpdateRecipe(() => ({ isTraced: !isOn }))}
                            />
                        )}
                    </>
                )}
                {!page && image && (
                    <FittedSheet label="Your photo" contentSize={getFramedSize(image, recipe.framing)}>
                        {(size) => <PhotoView image={image} framing={recipe.framing} size={size} />}
                    </FittedSheet>
                )}
                {(isUpdating || isSaving) && (
                    <ProgressCard label={getProgressLabel(progress, isSaving)} progress={progress} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // Cancels the padding of EditorLayout, which would cut off the sheet's shadow.
    preview: { flex: 1, marginVertical: -spacing.md },
    content: { flex: 1 },
    sheetArea: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
    sheet: { backgroundColor: colors.surface, ...shadows.paper },
});
