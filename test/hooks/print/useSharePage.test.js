import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/fakeServices';
import { choosePageAction } from '../../support/pageSteps';
import { readPixel } from '../../support/readPixel';
import { renderApp } from '../../support/renderApp';
import { seedPage } from '../../support/seedPage';

const CENTER = { x: 0.5, y: 0.5 };

async function shareRedPage(formatLabel, services = createFakeServices()) {
    await seedPage(services, { title: 'Zoë/Rex', color: 'red' });
    await renderApp(services);
    await choosePageAction('Zoë/Rex', 'Share', formatLabel);
    return services;
}

async function waitForArguments(mockFunction) {
    await waitFor(() => expect(mockFunction).toHaveBeenCalledTimes(1));
    return mockFunction.mock.calls[0];
}

test('shares a colored PNG', async () => {
    const { sharing } = await shareRedPage('Colored picture (PNG)');

    const [fileName, bytes] = await waitForArguments(sharing.shareFile);
    expect(fileName).toBe('Zoë Rex.png');
    expect(readPixel(bytes, CENTER)).toEqual([255, 0, 0, 255]);
});

test('shares a PNG that is transparent between the lines', async () => {
    const { sharing } = await shareRedPage('Transparent lines (PNG)');

    const [, bytes] = await waitForArguments(sharing.shareFile);
    expect(readPixel(bytes, CENTER)).toEqual([0, 0, 0, 0]);
    expect(readPixel(bytes, { x: 0.25, y: 0.5 })).toEqual([0, 0, 0, 255]);
});

test.each(['Colored picture (PNG)', 'Transparent lines (PNG)'])(
    '%s is encoded off the JavaScript thread',
    async (label) => {
        const encodedBytes = Uint8Array.of(1, 2, 3);
        const services = createFakeServices({ imageEncoder: { encodePng: async () => encodedBytes } });

        await shareRedPage(label, services);

        const [, bytes] = await waitForArguments(services.sharing.shareFile);
        expect(bytes).toBe(encodedBytes);
    },
);

test('shares the vector paths as an SVG', async () => {
    const { sharing } = await shareRedPage('Lines for crafting (SVG)');

    const [fileName, bytes] = await waitForArguments(sharing.shareFile);
    expect(fileName).toBe('Zoë Rex.svg');
    expect(Buffer.from(bytes).toString()).toContain('M200 300H600V700H200Z');
});

test('shares a colored PDF', async () => {
    const { printer } = await shareRedPage('Printable page (PDF)');

    const [document, fileName] = await waitForArguments(printer.exportPdf);
    expect(fileName).toBe('Zoë Rex.pdf');
    expect(document.html).toContain('<image');
});

test('explains a failure of the share sheet', async () => {
    const services = createFakeServices();
    services.sharing.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await shareRedPage('Lines for crafting (SVG)', services);

    expect(await screen.findByText('We couldn’t share this page')).toBeOnTheScreen();
});
