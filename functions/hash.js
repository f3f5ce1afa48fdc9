import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `text` in lowercase hex. */
export function hashText(text) {
    return createHash('sha256').update(text).digest('hex');
}
