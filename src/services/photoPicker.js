import * as ImagePicker from 'expo-image-picker';

// At quality 1 the picker copies the file without decoding it.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function toPickResult(pickerResult) {
    if (!pickerResult?.assets) {
        return { status: 'cancelled' };
    }
    const [{ uri, width, height, mimeType }] = pickerResult.assets;
    return { status: 'picked', photo: { uri, width, height, mimeType } };
}

/** Each method resolves to `{ status: 'picked', photo }`, `{ status: 'cancelled' }` or `{ status: 'denied' }`. */
export function createPhotoPicker() {
    return {
        // The system gallery picker needs no permission.
        pickFromGallery: async () => toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),

        async takePhoto() {
            const { granted } = await ImagePicker.requestCameraPermissionsAsync();
            return granted ? toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)) : { status: 'denied' };
        },

        /** The photo that was picked while Android had destroyed the app's activity. */
        getPendingPhoto: async () => toPickResult(await ImagePicker.getPendingResultAsync()),
    };
}
