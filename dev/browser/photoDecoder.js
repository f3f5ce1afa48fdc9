import { FULL_CROP } from '../../src/utilities/create/framing';
import { getPixelRect } from '../../src/utilities/photoDecoding';

export function createBrowserPhotoDecoder() {
    return {
        async downsamplePhoto({ uri }, longEdge, crop = FULL_CROP) {
            const response = await fetch(uri);
            const bitmap = await createImageBitmap(await response.blob());
            const { x, y, width, height } = getPixelRect(crop, bitmap);
            const scale = Math.min(1, longEdge / Math.max(width, height));
            const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
            const context = canvas.getContext('2d');
            context.imageSmoothingQuality = 'high';
            context.drawImage(bitmap, x, y, width, height, 0, 0, canvas.width, canvas.height);
            const png = await canvas.convertToBlob();
            return new Uint8Array(await png.arrayBuffer());
        },
    };
}
