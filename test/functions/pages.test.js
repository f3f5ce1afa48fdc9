import { callFunction } from '../support/backend';

describe.each([
    ['openApp', 'Linnet'],
    ['terms', 'Terms of Use'],
    ['privacy', 'Privacy Policy'],
    ['accountDeletion', 'Delete your account'],
])('%s', (name, expectedHeading) => {
    const fetchPage = () => callFunction(name, {}, { method: 'GET' });

    test('is served without a token', async () => {
        expect((await fetchPage()).data).toContain(`<h1>${expectedHeading}</h1>`);
    });

    test('allows only scripts that carry the nonce of the page', async () => {
        const { data, headers } = await fetchPage();

        const [, nonce] = data.match(/nonce="(\w+)"/);
        expect(headers['content-security-policy']).toContain(`default-src 'none'; script-src 'nonce-${nonce}';`);
    });

    test('refuses POST', async () => {
        expect((await callFunction(name)).status).toBe(405);
    });
});

test('accountDeletion offers deletion by mail to the configured support address', async () => {
    const { data } = await callFunction('accountDeletion', {}, { method: 'GET' });

    expect(data).toContain('href="mailto:support@linnet.test?subject=');
});
