export function createBrowserPhotoDecoder() {
    return {
        async downsamplePhoto({ uri }, longEdge) {
            const response = await fetch(uri);
            const bitmap = await createImageBitmap(await response.blob());
            const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
            const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
            const context = canvas.getContext('2d');
            context.imageSmoothingQuality = 'high';
            context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
            const png = await canvas.convertToBlob();
            return new Uint8Array(await png.arrayBuffer());
        },
    };
}
