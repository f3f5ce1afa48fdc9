import * as skia from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { encodeDataUri } from '../../graphics/page/encodeDataUri';
import { framePhoto } from '../../graphics/photo/framePhoto';

/** Returns the framed photo as an image source `{ uri, width, height }`, or null while `framing` is null. */
export function usePhotoPreview(image, framing) {
    return useMemo(() => {
        if (!image || !framing) {
            return null;
        }
        const framedImage = framePhoto(skia, image, framing);
        const source = {
            uri: encodeDataUri(skia, framedImage),
            width: framedImage.width(),
            height: framedImage.height(),
        };
        framedImage.dispose();
        return source;
    }, [image, framing]);
}
