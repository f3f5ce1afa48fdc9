import { z } from 'zod';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const linkRequestSchema = z.object({
    email: emailSchema,
    secretHash: z.hash('sha256').toLowerCase(),
    client: z.enum(['app', 'console']).default('app'),
});

const redemptionSchema = z.object({
    email: emailSchema,
    code: z.string().min(1).max(32),
    secret: z.string().min(1).max(256),
});

export function createSignInController({ createEndpoint, signInService }) {
    return {
        requestSignInLink: createEndpoint({ isPublic: true, bodySchema: linkRequestSchema }, ({ body, ipAddress }) =>
            signInService.sendSignInLink({ ...body, ipAddress }),
        ),

        redeemSignInCode: createEndpoint({ isPublic: true, bodySchema: redemptionSchema }, async ({ body }) => ({
            customToken: await signInService.redeemCode(body),
        })),
    };
}
