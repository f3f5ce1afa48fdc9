import { Group, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import PageCanvas from './PageCanvas';
import PagePaper from './PagePaper';

const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 };

/**
 * Paper, color and shading on one canvas, and the vector lines on a second one, which a stroke does not redraw.
 * Vectors stay sharp at any zoom but are slow to draw, so a raster copy replaces them while the page moves.
 */
function PageLayers({ pageRect, paperColor, pictures, pageTransform, isMoving }) {
    const rasterLinesClip = useDerivedValue(() => (isMoving.get() ? pageRect : EMPTY_RECT));
    const vectorLinesClip = useDerivedValue(() => (isMoving.get() ? EMPTY_RECT : pageRect));

    return (
        <>
            <PageCanvas pageTransform={pageTransform}>
                <PagePaper pageRect={pageRect} color={paperColor} />
                <Picture picture={pictures.color} />
                <Picture picture={pictures.shading} />
                <Group clip={rasterLinesClip}>
                    <Picture picture={pictures.rasterLines} />
                </Group>
            </PageCanvas>
            <PageCanvas pageTransform={pageTransform}>
                <Group clip={vectorLinesClip}>
                    <Picture picture={pictures.vectorLines} />
                </Group>
            </PageCanvas>
        </>
    );
}

// Each render records and redraws both canvases.
export default memo(PageLayers);
