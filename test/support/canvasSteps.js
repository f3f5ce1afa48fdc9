import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { tapCanvas } from './canvasGestures';
import { readPixel } from './readPixel';
import { pressControl, renderApp } from './renderApp';
import { loadStoredPages, seedPage } from './seedPage';

export const INSIDE_SQUARE = { x: 0.5, y: 0.5 };
export const OUTSIDE_SQUARE = { x: 0.5, y: 0.15 };
export const RASPBERRY_PIXEL = [228, 19, 102, 255];
export const MARKER_PIXEL = [228, 19, 102, 209];
export const BLANK_PIXEL = [0, 0, 0, 0];

/** From Home, opens the page that seedPage stored. */
export async function openSquarePage() {
    await pressControl(/^Square/);
    await screen.findByTestId('coloring-canvas');
}

/** Stores the square page, renders the app and opens the page. Returns `services`. */
export async function renderCanvas({ services = createFakeServices(), ...pageOptions } = {}) {
    await seedPage(services, pageOptions);
    await renderApp(services);
    await openSquarePage();
    return services;
}

export async function fillRegion(position) {
    await pressControl('Fill', 'radio');
    await tapCanvas(position);
}

export function waitForCanvasToClose() {
    return waitFor(() => expect(screen.queryAllByTestId('coloring-canvas').length).toBe(0));
}

export async function leaveCanvas() {
    await pressControl('Back');
    await waitForCanvasToClose();
}

/** Returns the pixel at each of `positions` in the stored color layer of the newest page. */
export async function readSavedPixels(services, ...positions) {
    const { pages, readColorLayer } = await loadStoredPages(services);
    const bytes = await readColorLayer(pages[0].id);
    return positions.map((position) => readPixel(bytes, position));
}

/** Sends the app to the background and back, and waits for the save that this causes. */
export async function saveInBackground(services) {
    const readColorLayerPath = async () => (await loadStoredPages(services)).pages[0].colorLayerPath;
    const previousPath = await readColorLayerPath();
    await act(async () => services.lifecycle.setIsForeground(false));
    await waitFor(async () => expect(await readColorLayerPath()).not.toBe(previousPath));
    await act(async () => services.lifecycle.setIsForeground(true));
}
