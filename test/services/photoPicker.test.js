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

test('reports a denied camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createPhotoPicker().takePhoto()).toEqual({ status: 'denied' });
});

test.each([null, { code: 'ERR_FAILED_TO_WRITE_FILE' }])('finds no photo in the pending result %j', async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await createPhotoPicker().getPendingPhoto()).toEqual({ status: 'cancelled' });
});
