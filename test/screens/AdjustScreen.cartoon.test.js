import { screen } from '@testing-library/react-native';
import { createConverter } from '../../src/graphics/lineArt/createConverter';
import { createFakeConverter } from '../fakes/fakeConverter';
import { createFakeInference } from '../fakes/fakeInference';
import { createFakeServices } from '../fakes/fakeServices';
import { openAdjust, waitForPreview } from '../support/createSteps';
import { answerActionSheets } from '../support/pageSteps';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('../../src/graphics/lineArt/createConverter');

let services;
beforeEach(async () => {
    createConverter.mockImplementation(createFakeConverter);
    services = await renderApp(createFakeServices({ inference: createFakeInference({ hasSubject: true }) }));
});

const getConvertedPicture = () => createConverter.mock.lastCall[1];

async function removeBackground() {
    await pressControl('Scene', 'tab');
    await pressControl('None', 'radio');
    await waitForPreview();
}

describe('Cartoon', () => {
    async function toggleCartoon() {
        await pressControl('Cartoon', 'switch');
        await waitForPreview();
    }

    beforeEach(openAdjust);

    test('is not offered for a page that is traced anyway', () => {
        expect(screen.queryByRole('switch', { name: 'Cartoon' })).toBeNull();
    });

    test('is on for a redrawn subject', async () => {
        await removeBackground();

        expect(screen.getByRole('switch', { name: 'Cartoon' })).toBeChecked();
    });

    test('traces the subject when it is off', async () => {
        await removeBackground();

        await toggleCartoon();

        expect(getConvertedPicture().canComplete).toBe(false);
    });

    test('redraws the subject when it is on again', async () => {
        await removeBackground();
        await toggleCartoon();

        await toggleCartoon();

        expect(getConvertedPicture().canComplete).toBe(true);
    });

    test('does not run inference again', async () => {
        await removeBackground();
        services.inference.runModel.mockClear();

        await toggleCartoon();

        expect(services.inference.runModel).not.toHaveBeenCalled();
    });
});

describe('Look', () => {
    async function openLook() {
        await removeBackground();
        await pressControl('Look', 'tab');
    }

    async function chooseOption(name, role = 'radio') {
        await pressControl(name, role);
        await waitForPreview();
    }

    beforeEach(openAdjust);

    test('is not offered without a cartoon person', () => {
        expect(screen.queryByRole('tab', { name: 'Look' })).toBeNull();
    });

    test.each(['Auto', 'Child'])('starts with %s, as read from the photo', async (name) => {
        await openLook();

        expect(screen.getByRole('radio', { name })).toBeChecked();
    });

    test('draws the person with all choices so far', async () => {
        await openLook();

        await chooseOption('Pigtails');
        await chooseOption('Hat', 'switch');
        await pressControl('Body', 'radio');
        await chooseOption('Dress');

        expect(getConvertedPicture().looks).toEqual([{ hair: 'pigtails', legwear: 'skirt', hasHat: false }]);
    });

    test('returns to the hair of the photo with Auto', async () => {
        await openLook();
        await chooseOption('Pigtails');

        await chooseOption('Auto');

        expect(getConvertedPicture().looks).toEqual([{}]);
    });

    test('does not run inference again', async () => {
        await openLook();
        services.inference.runModel.mockClear();

        await chooseOption('Bob');

        expect(services.inference.runModel).not.toHaveBeenCalled();
    });

    test('adds a pet after the person', async () => {
        await openLook();
        await pressControl('Body', 'radio');
        answerActionSheets(['Pet']);

        await chooseOption('Add someone', 'button');

        expect(getConvertedPicture().looks).toEqual([{}, { addedKind: 'pet' }]);
    });

    test('gives way to Style when Cartoon is turned off', async () => {
        await openLook();

        await chooseOption('Cartoon', 'switch');

        expect(screen.getByRole('tab', { name: 'Style' })).toBeSelected();
    });
});
