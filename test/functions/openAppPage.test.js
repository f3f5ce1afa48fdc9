import { getBackendUrls } from '../../dev/ports';
import { launchBrowser } from '../../scripts/support/openApp';

let browser;

beforeAll(async () => {
    browser = await launchBrowser();
});

afterAll(() => browser.close());

async function openPage(fragment) {
    const page = await browser.newPage();
    await page.goto(`${getBackendUrls().functionsUrl}/openApp${fragment}`, { timeout: 90_000 });
    return page;
}

test('links to the app with the code of the fragment', async () => {
    const page = await openPage('#code=ABCD-2345');

    const href = await page.getByRole('link', { name: 'Open Linnet' }).getAttribute('href');

    expect(href).toBe('linnet://sign-in?code=ABCD-2345');
});

test('shows the code for typing on another device', async () => {
    const page = await openPage('#code=ABCD-2345');

    expect(await page.getByText('ABCD-2345').isVisible()).toBe(true);
});

test.each(['', '#code=ABCD', '#code=<b>ABCD-2345</b>'])(
    'reports the fragment "%s" as a broken link',
    async (fragment) => {
        const page = await openPage(fragment);

        expect(await page.getByRole('heading', { level: 2 }).textContent()).toBe('This link didn’t work');
    },
);
