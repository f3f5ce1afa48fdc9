import { Zip, ZipPassThrough } from 'fflate';
import { yieldToEventLoop } from '../../scheduling/yieldToEventLoop';

// The CRC is computed in JavaScript, so a larger chunk would delay touches and frames.
const CHUNK_BYTES = 256 * 1024;

/** Streams a ZIP file to the synchronous `write(bytes)`. Entries are not deflated: PNG and JPEG would not shrink. */
export function createZipWriter(write) {
    const outputs = [];
    const zip = new Zip((error, bytes) => outputs.push({ error, bytes }));
    let byteCount = 0;

    // Outside fflate's callback, because fflate catches what that throws.
    function flushOutputs() {
        for (const { error, bytes } of outputs.splice(0)) {
            if (error) {
                throw error;
            }
            write(bytes);
            byteCount += bytes.length;
        }
    }

    return {
        getByteCount: () => byteCount,

        async addEntry(path, bytes) {
            const entry = new ZipPassThrough(path);
            zip.add(entry);
            let offset = 0;
            for (; offset + CHUNK_BYTES < bytes.length; offset += CHUNK_BYTES) {
                entry.push(bytes.slice(offset, offset + CHUNK_BYTES));
                flushOutputs();
                await yieldToEventLoop();
            }
            entry.push(bytes.slice(offset), true);
            flushOutputs();
        },

        end() {
            zip.end();
            flushOutputs();
        },
    };
}
