import * as ImagePicker from 'expo-image-picker';
import { createPhotoPicker } from '../../src/services/photoPicker';

jest.mock('expo-image-picker');

const PHOTO = { uri: 'file:///cache/photo.heic', width: 8064, height: 6048, mimeType: 'image/heic' };

beforeEach(() => jest.clearAllMocks());

test('picks from the gallery without asking for a permission', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

    expect(await createPhotoPicker().pickFromGallery()).toEqual({ status: 'picked', photo: PHOTO });
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createPhotoPicker().pickFromGallery()).toEqual({ status: 'cancelled' });
});

test('picks several photos in order, with their names, up to a limit', async () => {
    const photos = ['A.heic', 'B.heic'].map((fileName) => ({ ...PHOTO, fileName }));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: photos });

    expect(await createPhotoPicker().pickManyFromGallery(24)).toEqual(photos);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
        expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true, selectionLimit: 24 }),
    );
});

test('picks no photos when the picker for several is cancelled', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createPhotoPicker().pickManyFromGallery(24)).toEqual([]);
});

test('reports a denied camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createPhotoPicker().takePhoto()).toEqual({ status: 'denied' });
});

test.each([null, { code: 'ERR_FAILED_TO_WRITE_FILE' }])('finds no photo in the pending result %j', async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await createPhotoPicker().getPendingPhoto()).toEqual({ status: 'cancelled' });
});
