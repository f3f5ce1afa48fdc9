import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { pickGalleryPhoto, waitForPreview } from '../support/createSteps';
import { launchApp, pressControl, renderApp } from '../support/renderApp';
import { SAMPLE_PHOTO } from '../support/samplePhoto';

test('opens Adjust with a camera shot', async () => {
    await renderApp();
    await pressControl('New from photo');

    await pressControl('Camera');

    expect(await waitForPreview()).toBeOnTheScreen();
});

test('offers the system settings when the camera permission is denied', async () => {
    const services = await renderApp();
    services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
    await pressControl('New from photo');
    await pressControl('Camera');

    await pressControl('Open settings');

    expect(services.device.openSettings).toHaveBeenCalledTimes(1);
});

test('explains a picker failure', async () => {
    const services = await renderApp();
    services.photoPicker.pickFromGallery.mockRejectedValue(new Error('Failed to read picked image'));

    await pickGalleryPhoto();

    expect(await screen.findByText('We couldn’t get that photo')).toBeOnTheScreen();
});

test('resumes a camera shot after Android has restarted the activity', async () => {
    const services = createFakeServices();
    services.photoPicker.getPendingPhoto.mockResolvedValueOnce({ status: 'picked', photo: SAMPLE_PHOTO });

    await launchApp(services);

    expect(await waitForPreview()).toBeOnTheScreen();
});

test('Back asks before discarding a new camera shot', async () => {
    await renderApp();
    await pressControl('New from photo');
    await pressControl('Camera');
    await waitForPreview();

    await pressControl('Back');

    expect(await screen.findByText('The photo you just took will be lost.')).toBeOnTheScreen();
});
