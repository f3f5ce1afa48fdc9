import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './renderApp';

export async function openSupportChat() {
    await pressControl(/^Settings/, 'tab');
    await pressControl(/Chat with support/);
}

export async function typeMessage(text) {
    fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

export async function sendMessage(text) {
    await typeMessage(text);
    await pressControl('Send');
}
