import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// These skip PNG, which keeps transparency but encodes several times slower.
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** The platform's decoder reads HEIC and never holds the full-size bitmap; Skia does neither. */
export function createPhotoDecoder() {
    return {
        /** Resolves to upright JPEG or PNG bytes whose long edge is at most `longEdge`. */
        async downsamplePhoto({ uri, mimeType }, longEdge) {
            const decodedImage = await Image.loadAsync({ uri }, { maxWidth: longEdge, maxHeight: longEdge });
            const context = ImageManipulator.manipulate(decodedImage);
            const uprightImage = await context.renderAsync();
            const format = OPAQUE_MIME_TYPES.includes(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
            const savedImage = await uprightImage.saveAsync({ format, compress: 0.98 });
            [uprightImage, context, decodedImage].forEach((sharedObject) => sharedObject.release());

            const file = new File(savedImage.uri);
            const bytes = await file.bytes();
            file.delete();
            return bytes;
        },
    };
}
