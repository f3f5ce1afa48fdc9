import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { FULL_CROP } from '../utilities/create/framing';
import { getDecodedLongEdge, getPixelRect } from '../utilities/photoDecoding';

// These skip PNG, which keeps transparency but encodes several times slower.
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

async function saveCrop({ uri, mimeType }, longEdge, crop) {
    const sharedObjects = [];
    function retainObject(sharedObject) {
        sharedObjects.push(sharedObject);
        return sharedObject;
    }

    try {
        const maxSize = getDecodedLongEdge(crop, longEdge);
        const decodedImage = retainObject(await Image.loadAsync({ uri }, { maxWidth: maxSize, maxHeight: maxSize }));
        const context = retainObject(ImageManipulator.manipulate(decodedImage));
        // Only the rendered image reports its size in upright pixels.
        const { x, y, width, height } = getPixelRect(crop, retainObject(await context.renderAsync()));
        context.crop({ originX: x, originY: y, width, height });
        if (Math.max(width, height) > longEdge) {
            context.resize(width > height ? { width: longEdge } : { height: longEdge });
        }
        const format = OPAQUE_MIME_TYPES.includes(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
        return await retainObject(await context.renderAsync()).saveAsync({ format, compress: 0.98 });
    } finally {
        sharedObjects.forEach((sharedObject) => sharedObject.release());
    }
}

/** The platform's decoder reads HEIC and reduces a photo while it decodes; Skia does neither. */
export function createPhotoDecoder() {
    return {
        /** Resolves to JPEG or PNG bytes of `crop` of the upright photo, with a long edge of at most `longEdge`. */
        async downsamplePhoto(photo, longEdge, crop = FULL_CROP) {
            const savedImage = await saveCrop(photo, longEdge, crop);
            const file = new File(savedImage.uri);
            const bytes = await file.bytes();
            file.delete();
            return bytes;
        },
    };
}
