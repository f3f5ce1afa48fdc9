import { fireEvent, screen } from '@testing-library/react-native';
import { drawDailyPage } from '../../src/graphics/daily/drawDailyPage';
import { createFakeServices } from '../fakes/fakeServices';
import { returnToForeground } from '../support/accountSteps';
import { setClock } from '../support/habitSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';

async function renderDaily(services = createFakeServices()) {
    await renderApp(services);
    await pressControl(/^Today’s page/);
    return services;
}

async function readOnlyPage(services) {
    await screen.findByTestId('coloring-canvas');
    const { pages, readLineArt } = await loadStoredPages(services);
    expect(pages).toHaveLength(1);
    return { ...pages[0], lineArt: await readLineArt(pages[0].id) };
}

beforeEach(() => setClock('2027-02-14T12:00'));
afterEach(() => jest.useRealTimers());

test('opens today’s page in the chosen level', async () => {
    const services = await renderDaily();

    await pressControl('Intricate', 'radio');
    await pressControl('Start coloring');

    expect(await readOnlyPage(services)).toMatchObject({
        title: 'Valentine Tiles',
        source: 'daily',
        lineArt: drawDailyPage('2027-02-14', 'intricate'),
    });
});

test('opens a past day’s page once on a double tap', async () => {
    const services = await renderDaily();
    const tile = screen.getByRole('button', { name: 'Valentine Mandala, Sat, Feb 13' });

    fireEvent.press(tile);
    fireEvent.press(tile);

    expect((await readOnlyPage(services)).lineArt).toEqual(drawDailyPage('2027-02-13', 'simple'));
});

test('continues a started copy without making another', async () => {
    const services = createFakeServices();
    await seedPage(services, {
        title: 'Mine',
        source: 'daily',
        libraryItemId: 'daily-2027-02-14-simple',
        color: 'red',
    });
    await renderDaily(services);

    await pressControl('Continue coloring');

    expect((await readOnlyPage(services)).title).toBe('Mine');
});

test('lists the past 30 days', async () => {
    await renderDaily();

    const dates = screen.getByTestId('page-grid').props.data.map(({ date }) => date);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, '2027-02-13', '2027-01-15']);
});

test('shows the next page once midnight has passed', async () => {
    const services = await renderDaily();
    setClock('2027-02-15T00:01');

    await returnToForeground(services);

    expect(screen.getByText('Monday, February 15')).toBeOnTheScreen();
});

test('remembers the level after a restart', async () => {
    const services = await renderDaily();
    await pressControl('Intricate', 'radio');
    screen.unmount();

    await renderDaily(services);

    expect(screen.getByRole('radio', { name: 'Intricate' })).toBeChecked();
});

test('Home draws the page without saving it', async () => {
    const services = await renderApp();

    await screen.findByTestId('daily-image');

    expect((await loadStoredPages(services)).pages).toEqual([]);
});
