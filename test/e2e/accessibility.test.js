import { clickControl, pickPhoto, waitForLineArt } from '../../scripts/support/appSteps';
import { openLibraryPage } from '../../scripts/support/canvasInput';
import { launchBrowser, openApp, signIn } from '../../scripts/support/openApp';
import { listControls } from './listControls';

const MIN_TARGET_SIZE = 44;

let browser;
let page;
let controls;

beforeAll(async () => {
    browser = await launchBrowser();
});
afterAll(() => browser.close());

beforeEach(() => {
    controls = [];
});
afterEach(() => page.close());

/** Waits for a control, records all the controls on its screen, then presses it. */
async function recordAndPress(name, role = 'button') {
    await page.getByRole(role, { name, exact: true }).waitFor();
    controls.push(...(await listControls(page)));
    await clickControl(page, name, role);
}

function expectAccessibleControls() {
    const isAccessible = ({ role, label, width, height }) =>
        role && label && Math.min(width, height) >= MIN_TARGET_SIZE;
    expect(controls).not.toHaveLength(0);
    expect(controls.filter((control) => !isAccessible(control))).toEqual([]);
}

describe('on the smallest phone, every control has a role, a label and a 44 pt target', () => {
    test('in Tour, Sign-in and Paywall', async () => {
        page = await openApp(browser, { size: 'small', isSignedOut: true });

        await recordAndPress('Skip');
        await recordAndPress('Email me a link');
        await signIn(page);
        await recordAndPress(/Monthly/, 'radio');

        expectAccessibleControls();
    });

    test('in Home, Source, Adjust, Crop and Edit lines', async () => {
        page = await openApp(browser, { size: 'small' });

        await recordAndPress('New from photo');
        await recordAndPress('Back');
        await clickControl(page, 'New from photo');
        await pickPhoto(page);
        await waitForLineArt(page);
        await recordAndPress('Scene', 'tab');
        await recordAndPress('Name', 'tab');
        await recordAndPress('Crop');
        await recordAndPress('Cancel');
        await recordAndPress('Edit lines');
        await recordAndPress('Done');

        expectAccessibleControls();
    });

    test('in Canvas, the color picker, Celebration and the page actions', async () => {
        page = await openApp(browser, { size: 'small' });

        await openLibraryPage(page, 'Songbird');
        await recordAndPress('More options');
        await recordAndPress('Fill', 'radio');
        await recordAndPress('More colors');
        await recordAndPress('Saved', 'radio');
        await recordAndPress('New palette');
        await recordAndPress('Mix', 'radio');
        await recordAndPress('Use color');
        await recordAndPress('Mark finished');
        await recordAndPress('Yes, on paper');
        await recordAndPress('Done');
        await recordAndPress('Actions for Songbird');
        await recordAndPress('Rename');
        await recordAndPress('Save name');

        expectAccessibleControls();
    });

    test('in child mode', async () => {
        page = await openApp(browser, { size: 'small' });

        await clickControl(page, 'Hand to a child');
        await recordAndPress('Start child mode');
        await recordAndPress('Songbird');
        await recordAndPress('Crayon', 'radio');
        await clickControl(page, 'Leave child mode');
        await recordAndPress('Stay in child mode');

        expectAccessibleControls();
    });

    test('in Library and Print', async () => {
        page = await openApp(browser, { size: 'small' });

        await recordAndPress('Library', 'tab');
        await recordAndPress('Select');
        await recordAndPress('Songbird', 'checkbox');
        await recordAndPress('Print 1 page');
        await recordAndPress('More options');
        await recordAndPress('More copies');

        expectAccessibleControls();
    });

    test('in Share', async () => {
        page = await openApp(browser, { size: 'small' });

        await openLibraryPage(page, 'Songbird');
        await recordAndPress('Share');
        await recordAndPress('Cut file', 'radio');
        await recordAndPress('Silhouette', 'radio');

        expectAccessibleControls();
    });

    test('in a book', async () => {
        page = await openApp(browser, { size: 'small' });

        await recordAndPress('Make a book');
        await recordAndPress(/^Library/);
        await recordAndPress('Songbird', 'checkbox');
        await recordAndPress('Add 1 page');
        await recordAndPress('Page 1, Songbird', 'radio');
        await recordAndPress('Done');

        expectAccessibleControls();
    });

    test('in the quiz', async () => {
        page = await openApp(browser, { size: 'small' });

        await recordAndPress('Quiz', 'tab');
        await recordAndPress('Start quiz');
        await recordAndPress('Quit quiz');
        await recordAndPress('Keep playing');

        expectAccessibleControls();
    });

    test('in Settings, App lock and the chat', async () => {
        page = await openApp(browser, { size: 'small' });

        await recordAndPress('Settings', 'tab');
        await recordAndPress('Daily reminder', 'switch');
        await recordAndPress(/App lock/);
        await recordAndPress('Agree and open settings');
        await recordAndPress('Lock Chatter', 'switch');
        await recordAndPress('Back');
        await recordAndPress('Chat with support');
        await recordAndPress('Message', 'textbox');

        expectAccessibleControls();
    });
});
