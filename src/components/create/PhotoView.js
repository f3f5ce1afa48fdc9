import { useCallback } from 'react';
import { drawPhotoView } from '../../graphics/editing/drawViews';
import { getFramedView, getPhotoSize } from '../../graphics/editing/photoTransform';
import PictureView from './PictureView';

export function getFramedSize(image, framing) {
    return getFramedView(getPhotoSize(image), framing).size;
}

/** What `framing` shows of the SkImage `image`, in a view of `size`. */
export default function PhotoView({ image, framing: { quarterTurns, crop }, size }) {
    const drawPhoto = useCallback(
        (skia, canvas) => {
            const view = getFramedView(getPhotoSize(image), { quarterTurns, crop });
            drawPhotoView(skia, canvas, { size: view.size, photo: { image, transform: view.transform } });
        },
        [image, quarterTurns, crop],
    );
    return <PictureView draw={drawPhoto} contentSize={getFramedSize(image, { quarterTurns, crop })} size={size} />;
}
