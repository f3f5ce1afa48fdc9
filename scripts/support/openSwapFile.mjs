import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A swap file on the disk, as src/services/swapFiles.js opens one on a phone. */
export function openSwapFile() {
    const directory = mkdtempSync(path.join(tmpdir(), 'linnet-swap-'));
    const descriptor = openSync(path.join(directory, 'history.swap'), 'w+');
    rmSync(directory, { recursive: true });
    return {
        write: (offset, bytes) => writeSync(descriptor, bytes, 0, bytes.length, offset),
        read(offset, byteCount) {
            const bytes = new Uint8Array(byteCount);
            readSync(descriptor, bytes, 0, byteCount, offset);
            return bytes;
        },
        close: () => closeSync(descriptor),
    };
}
