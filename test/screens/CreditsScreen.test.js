import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

async function openCredits() {
    const services = await renderApp();
    await pressControl('Settings', 'tab');
    await pressControl('Credits');
    return services;
}

test('names a model with its author and license', async () => {
    await openCredits();

    expect(await screen.findByRole('button', { name: /U²-Net/ })).toHaveTextContent(
        /Xuebin Qin and others Apache License 2\.0/,
    );
});

test('opens the license of a credit', async () => {
    const { device } = await openCredits();

    await pressControl(/MediaPipe/);

    expect(device.openUrl).toHaveBeenCalledWith('https://www.apache.org/licenses/LICENSE-2.0');
});
