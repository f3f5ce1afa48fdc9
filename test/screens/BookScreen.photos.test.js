import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { listBookPageTitles } from '../support/bookSteps';
import { waitForPreview } from '../support/createSteps';
import { waitForFile } from '../support/pageSteps';
import { readPdf } from '../support/readPdf';
import { pressControl, renderApp } from '../support/renderApp';
import { encodeSamplePhoto, SAMPLE_PHOTO } from '../support/samplePhoto';
import { loadStoredPages } from '../support/seedPage';

function createServices(photoCount) {
    const services = createFakeServices();
    const photos = Array.from({ length: photoCount }, (_, index) => ({
        ...SAMPLE_PHOTO,
        fileName: `IMG_${index}.jpg`,
    }));
    services.photoPicker.pickManyFromGallery.mockResolvedValue(photos);
    return services;
}

async function startBook(services) {
    await renderApp(services);
    await pressControl('Make a book');
    await pressControl(/^Photos/);
}

const waitForPage = (number) => screen.findByLabelText(new RegExp(`^Page ${number},`));

/** Makes the next photo wait in the decoder. Returns the function that lets it continue. */
function pauseDecoder({ photoDecoder }) {
    let resumeDecoder;
    photoDecoder.downsamplePhoto.mockReturnValueOnce(
        new Promise((resolve) => (resumeDecoder = () => resolve(encodeSamplePhoto()))),
    );
    return resumeDecoder;
}

test('six photos become a printed book with a cover in 12 taps', async () => {
    const services = await renderApp(createServices(6));
    // One per photo and one to confirm in the system picker, and one on the title field.
    let tapCount = 6 + 1 + 1;
    function tapControl(name) {
        tapCount += 1;
        return pressControl(name);
    }

    await tapControl('Make a book');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Mia is 5');
    await tapControl(/^Photos/);
    for (const number of [1, 2, 3, 4, 5, 6]) {
        await waitForPage(number);
    }
    await tapControl('Print book');
    await tapControl('Print 7 sheets');

    const { fileName, bytes } = await waitForFile(services.printer.print);
    expect(fileName).toBe('Mia is 5.pdf');
    expect((await readPdf(bytes)).sheetSizes).toHaveLength(7);
    expect(tapCount).toBe(12);
});

test('saves a landscape photo as a portrait page', async () => {
    const services = createServices(1);

    await startBook(services);
    await waitForPage(1);

    const { pages, readLineArt } = await loadStoredPages(services);
    expect(await readLineArt(pages[0].id)).toMatchObject({ width: 1754, height: 2480 });
});

test('names a bad photo and converts the next one', async () => {
    const services = createServices(2);
    services.photoDecoder.downsamplePhoto.mockRejectedValueOnce(new Error('Not an image'));

    await startBook(services);
    await waitForPage(1);

    expect(screen.getByText('We couldn’t make a page from photo 1 (IMG_0.jpg).')).toBeOnTheScreen();
});

test('converts a failed photo on a retry', async () => {
    const services = createServices(1);
    services.photoDecoder.downsamplePhoto.mockRejectedValueOnce(new Error('Out of memory'));
    await startBook(services);

    await pressControl('Try again');

    expect(await waitForPage(1)).toBeOnTheScreen();
});

test('Cancel saves none of the waiting photos', async () => {
    const services = createServices(2);
    const resumeDecoder = pauseDecoder(services);
    await startBook(services);

    await pressControl('Cancel');
    resumeDecoder();
    await screen.findByRole('button', { name: 'Print book' });

    expect((await loadStoredPages(services)).pages).toEqual([]);
});

test('asks before leaving while photos wait', async () => {
    const services = createServices(2);
    const resumeDecoder = pauseDecoder(services);
    await startBook(services);

    await pressControl('Back');

    expect(screen.getByText('Stop making pages?')).toBeOnTheScreen();
    await pressControl('Keep going');
    await pressControl('Cancel');
    resumeDecoder();
    await screen.findByRole('button', { name: 'Print book' });
});

test('Adjust replaces the page in the book', async () => {
    await startBook(createServices(1));
    await pressControl(/^Page 1,/, 'radio');
    await pressControl('Adjust');
    await waitForPreview();
    await pressControl('Name', 'tab');
    fireEvent.changeText(screen.getByLabelText('Name or greeting'), 'Rex');

    await pressControl('Save');

    await screen.findByLabelText('Page 1, Rex');
    expect(listBookPageTitles()).toEqual(['Rex']);
});
