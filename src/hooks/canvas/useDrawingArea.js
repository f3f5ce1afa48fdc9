import { useDrawGesture } from './useDrawGesture';
import { usePagePictures } from './usePagePictures';
import { useViewport } from './useViewport';

/** Everything that DrawingArea needs to show `painting` and to call `beginAction` as useDrawGesture describes. */
export function useDrawingArea(painting, { beginAction, onTwoFingerTap }) {
    const viewport = useViewport(painting.bounds);
    const { pictures, redrawColor } = usePagePictures(painting);
    const { gesture, shouldIgnoreBack } = useDrawGesture({
        viewport,
        beginAction,
        onMove: redrawColor,
        onTwoFingerTap,
    });
    return { painting, viewport, pictures, gesture, shouldIgnoreBack };
}
