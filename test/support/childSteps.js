import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from './renderApp';

const DIGITS_BY_WORD = { one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9 };

export const findChooser = () => screen.findByRole('radio', { name: 'Drawings' });

export async function handToChild() {
    await pressControl('Hand to a child');
    await pressControl('Start child mode');
}

/** Renders the app and enters child mode from Home. Returns the services. */
export async function renderChildMode(services) {
    const appServices = await renderApp(services);
    await handToChild();
    await findChooser();
    return appServices;
}

export async function openPicture(name) {
    await pressControl(name);
    await screen.findByTestId('coloring-canvas');
}

export async function closePicture() {
    await pressControl('Choose another picture');
    await findChooser();
}

export function readGateCode() {
    const words = screen.getByTestId('gate-code').props.children.split(', ');
    return words.map((word) => DIGITS_BY_WORD[word]);
}

export async function pressDigits(digits) {
    for (const digit of digits) {
        await pressControl(String(digit));
    }
}

export async function passGate() {
    await pressControl('Leave child mode');
    await pressDigits(readGateCode());
}
