import { z } from 'zod';

const emptySchema = z.object({});

const uidSchema = z.object({ uid: z.string().min(1).max(128) });

const purchaseSchema = z.object({
    store: z.enum(['apple', 'google']),
    // An Apple receipt, the longer kind, is about 6,000 characters.
    receipt: z.string().min(1).max(16_000),
});

export function createAccountController({ createEndpoint, accountService, entitlementService }) {
    return {
        getEntitlement: createEndpoint({ bodySchema: emptySchema }, ({ uid }) =>
            entitlementService.getEntitlement(uid),
        ),

        verifyPurchase: createEndpoint({ bodySchema: purchaseSchema }, ({ uid, body }) =>
            entitlementService.verifyPurchase(uid, body),
        ),

        deleteAccount: createEndpoint({ bodySchema: emptySchema }, ({ uid }) => accountService.deleteAccount(uid)),

        // Public, because a device that missed the response to deleteAccount no longer has a valid token.
        getAccountStatus: createEndpoint({ isPublic: true, bodySchema: uidSchema }, ({ body, ipAddress }) =>
            accountService.getAccountStatus(body.uid, ipAddress),
        ),
    };
}
