import { screen } from '@testing-library/react-native';
import { openAdjust, saveAndColor, stepSlider } from '../support/createSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages } from '../support/seedPage';
import { captureShownPage } from '../support/shownPage';

test('check 2: saving a gallery photo on Detailed creates a draft with threshold 30 and opens Canvas', async () => {
    const services = await renderApp();
    await openAdjust();

    await pressControl('Detailed', 'radio');
    await saveAndColor();

    const { pages } = await loadStoredPages(services);
    expect(pages).toMatchObject([{ status: 'draft', source: 'photo', filter: { preset: 'detailed', threshold: 30 } }]);
    expect(screen.getByRole('button', { name: 'Mark finished' })).toBeOnTheScreen();
});

test('check 3: moving the threshold slider selects Custom and updates the preview', async () => {
    await renderApp();
    await openAdjust();
    const standardPage = await captureShownPage();

    stepSlider('Line threshold', 'increment', 10);

    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
    expect((await captureShownPage()).checksum).not.toBe(standardPage.checksum);
});
