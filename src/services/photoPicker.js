import * as ImagePicker from 'expo-image-picker';

// At quality 1 the picker copies the file without decoding it.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

const toPhoto = ({ uri, width, height, mimeType }) => ({ uri, width, height, mimeType });

function toPickResult(pickerResult) {
    if (!pickerResult?.assets) {
        return { status: 'cancelled' };
    }
    return { status: 'picked', photo: toPhoto(pickerResult.assets[0]) };
}

/** Picking one photo resolves to `{ status: 'picked', photo }`, `{ status: 'cancelled' }` or `{ status: 'denied' }`. */
export function createPhotoPicker() {
    return {
        // The system gallery picker needs no permission.
        pickFromGallery: async () => toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),

        /** Resolves to a list of photos, each with a `fileName` or null. It is empty when the user cancels. */
        async pickManyFromGallery(selectionLimit) {
            const { assets } = await ImagePicker.launchImageLibraryAsync({
                ...PICKER_OPTIONS,
                allowsMultipleSelection: true,
                orderedSelection: true,
                selectionLimit,
            });
            return (assets ?? []).map((asset) => ({ ...toPhoto(asset), fileName: asset.fileName }));
        },

        async takePhoto() {
            const { granted } = await ImagePicker.requestCameraPermissionsAsync();
            return granted ? toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)) : { status: 'denied' };
        },

        /** The photo that was picked while Android had destroyed the app's activity. */
        getPendingPhoto: async () => toPickResult(await ImagePicker.getPendingResultAsync()),
    };
}
