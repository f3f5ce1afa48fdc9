import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from './renderApp';

export async function pickGalleryPhoto() {
    await pressControl('New from photo');
    await pressControl('Gallery');
}

/** Waits until the page on screen is that of the current settings. */
export async function waitForPreview() {
    await screen.findByRole('img', { name: 'Your coloring page' });
    await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
    return screen.getByRole('img', { name: 'Your coloring page' });
}

export async function openAdjust() {
    await pickGalleryPhoto();
    await waitForPreview();
}

/** Moves a slider as a screen reader does. `actionName` is increment or decrement. */
export function stepSlider(label, actionName, stepCount = 1) {
    for (let step = 0; step < stepCount; step += 1) {
        fireEvent(screen.getByRole('adjustable', { name: label }), 'accessibilityAction', {
            nativeEvent: { actionName },
        });
    }
}

export async function saveAndColor() {
    await pressControl('Save and color');
    await screen.findByTestId('coloring-canvas');
}
