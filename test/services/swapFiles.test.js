import { Paths } from 'expo-file-system';
import { readdirSync, rmSync } from 'node:fs';
import { createMemorySwapFiles } from '../../dev/memorySwapFiles';
import { createSwapFiles } from '../../src/services/swapFiles';

// On both platforms a FileHandle wraps a file descriptor (FileSystemFileHandle.kt and .swift), whereas the package's
// Jest mock looks its file up by path. This one uses real descriptors.
jest.mock('expo-file-system', () => {
    const fs = require('node:fs');
    class File {
        constructor(...segments) {
            this.path = segments.join('/');
        }
        create = ({ overwrite }) => fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
        delete = () => fs.unlinkSync(this.path);
        open(mode) {
            const descriptor = fs.openSync(this.path, mode === 'rw' ? 'r+' : 'r');
            return {
                offset: 0,
                writeBytes(bytes) {
                    this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
                },
                readBytes(length) {
                    const bytes = new Uint8Array(length);
                    this.offset += fs.readSync(descriptor, bytes, 0, length, this.offset);
                    return bytes;
                },
                close: () => fs.closeSync(descriptor),
            };
        }
    }
    const cache = fs.mkdtempSync(`${require('node:os').tmpdir()}/linnet-cache-`);
    return { File, FileMode: jest.requireActual('expo-file-system').FileMode, Paths: { cache } };
});

afterAll(() => rmSync(Paths.cache, { recursive: true }));

describe.each([
    ['real', createSwapFiles],
    ['in-memory', createMemorySwapFiles],
])('the %s swap files', (_, createService) => {
    test('read back each write at its offset', () => {
        const file = createService().open();

        file.write(100, Uint8Array.of(1, 2));
        file.write(0, Uint8Array.of(3));

        expect([...file.read(100, 2), ...file.read(0, 1)]).toEqual([1, 2, 3]);
    });

    test('are independent while two are open', () => {
        const service = createService();
        const [firstFile, secondFile] = [service.open(), service.open()];
        firstFile.write(0, Uint8Array.of(1));

        secondFile.write(0, Uint8Array.of(2));
        secondFile.close();

        expect([...firstFile.read(0, 1)]).toEqual([1]);
    });
});

test('a swap file that is never closed leaves nothing in the cache directory', () => {
    createSwapFiles().open().write(0, Uint8Array.of(1));

    expect(readdirSync(Paths.cache)).toEqual([]);
});
