// Runs on the in-memory native module that expo-file-system ships for Jest.
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createSharing } from '../../src/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** What the receiving app gets. Like SharingModule.kt, it accepts only a file URL. */
async function readSharedFile() {
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/^file:\/\//);
    const file = new File(uri);
    return { name: file.name, mimeType, bytes: [...(await file.bytes())] };
}

test.each([
    ['Zoë’s page.png', 'image/png'],
    ['Fox.pdf', 'application/pdf'],
    ['Fox.svg', 'image/svg+xml'],
    ['Linnet backup 2027-03-14.zip', 'application/zip'],
])('shares %s as %s', async (name, mimeType) => {
    await createSharing().shareFile(name, Uint8Array.of(1, 2));

    expect(await readSharedFile()).toEqual({ name, mimeType, bytes: [1, 2] });
});

test('replaces an earlier export of the same name', async () => {
    await createSharing().shareFile('Owl.png', Uint8Array.of(1, 2, 3));

    await createSharing().shareFile('Owl.png', Uint8Array.of(4));

    expect((await readSharedFile()).bytes).toEqual([4]);
});

test('joins the chunks of an export in order', async () => {
    const file = createSharing().createExport('Chunks.zip');
    [Uint8Array.of(1, 2), Uint8Array.of(3)].forEach(file.append);

    await file.share();

    expect((await readSharedFile()).bytes).toEqual([1, 2, 3]);
});

test('accepts the removal of an export that no longer exists', () => {
    const file = createSharing().createExport('Removed.zip');
    file.remove();

    expect(file.remove).not.toThrow();
});
