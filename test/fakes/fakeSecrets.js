import { createHash, randomBytes } from 'node:crypto';

export function createFakeSecrets() {
    return {
        async generateSecret() {
            const secret = randomBytes(32).toString('hex');
            return { secret, secretHash: createHash('sha256').update(secret).digest('hex') };
        },
    };
}
