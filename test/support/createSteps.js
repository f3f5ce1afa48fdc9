import { fireEvent, screen } from '@testing-library/react-native';
import LineArtView from '../../src/components/LineArtView';
import { pressControl } from './renderApp';

export async function pickGalleryPhoto() {
    await pressControl('New from photo');
    await pressControl('Gallery');
}

export function waitForPreview() {
    return screen.findByRole('img', { name: 'Your coloring page' });
}

export async function openAdjust() {
    await pickGalleryPhoto();
    await waitForPreview();
}

export function getPreviewLineArt() {
    return screen.UNSAFE_getByType(LineArtView).props.lineArt;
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
