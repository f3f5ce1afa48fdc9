import { clickControl } from '../../scripts/support/appSteps';
import { openLibraryPage } from '../../scripts/support/canvasInput';
import { launchBrowser, openApp } from '../../scripts/support/openApp';

let browser;
beforeEach(async () => {
    browser = await launchBrowser();
});
afterEach(() => browser.close());

// The browser runs the same action sheet as Android.
test('Share in the page actions opens the Share screen', async () => {
    const page = await openApp(browser);
    await openLibraryPage(page, 'Songbird');
    await clickControl(page, 'Back');
    await clickControl(page, 'Home', 'tab');
    await clickControl(page, 'Actions for Songbird');

    await clickControl(page, 'Share');

    expect(await page.getByRole('radio', { name: 'Cut file' }).isEnabled()).toBe(true);
});
