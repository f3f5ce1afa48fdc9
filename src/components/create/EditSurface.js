import { Path } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { drawMaskView, drawPageView } from '../../graphics/editing/drawViews';
import { getPageColors } from '../../graphics/page/pageColors';
import { colors } from '../../styles/theme';
import { EDIT_TOOLS } from '../../utilities/create/editTools';
import PageCanvas from '../canvas/PageCanvas';
import PagePaper from '../canvas/PagePaper';
import { RecordedPicture } from './PictureView';

const BRUSH_TRAILS = {
    eraser: { color: colors.primary, opacity: 0.35 },
    keep: { color: colors.accent, opacity: 0.7 },
    remove: { color: colors.primary, opacity: 0.5 },
};

/** The zoomable page, or the photo and its mask for a mask tool. `surface` comes from useLineEditor. */
export default function EditSurface({ artwork, tool, surface, isPhotoShown }) {
    const { lineArt, isInverted, colorLayer, image, layout, mask } = artwork;
    const { viewport, gesture, trailPath, trailWidth, setViewSize } = surface;
    const { isMaskTool } = EDIT_TOOLS[tool];
    const { paper, ink } = getPageColors(isInverted);
    const { width, height } = isMaskTool ? mask.size : lineArt;

    const drawPage = useCallback(
        (skia, canvas) => {
            const faintPhoto = isPhotoShown && { image, layout };
            drawPageView(skia, canvas, { lineArt, isInverted, colorLayer, faintPhoto });
        },
        [lineArt, isInverted, colorLayer, image, layout, isPhotoShown],
    );
    const drawMask = useCallback(
        (skia, canvas) => {
            const photo = { image, transform: mask.photoTransform };
            drawMaskView(skia, canvas, { ...mask, photo, outlineColor: colors.primary });
        },
        [image, mask],
    );

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="img"
                aria-label={isMaskTool ? 'Your photo, with its subject outlined' : 'Your coloring page'}
                collapsable={false}
                onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
                style={styles.surface}
            >
                <PageCanvas pageTransform={viewport.pageTransform}>
                    <PagePaper pageRect={{ x: 0, y: 0, width, height }} color={paper} />
                    <RecordedPicture draw={isMaskTool ? drawMask : drawPage} />
                </PageCanvas>
                {/* The trail has its own canvas, so the page is not drawn again while the finger moves. */}
                <PageCanvas pageTransform={viewport.pageTransform}>
                    <Path
                        path={trailPath}
                        style="stroke"
                        strokeWidth={trailWidth}
                        strokeCap="round"
                        strokeJoin="round"
                        {...(BRUSH_TRAILS[tool] ?? { color: ink, opacity: 1 })}
                    />
                </PageCanvas>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    surface: { flex: 1 },
});
