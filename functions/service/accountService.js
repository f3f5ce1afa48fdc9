const STATUS_RATE_LIMIT = { name: 'accountStatusByIp', limit: 120, windowMs: 15 * 60 * 1000 };

export function createAccountService({ accountRepository, entitlementRepository, quizRepository, rateLimiter }) {
    return {
        /** Deletes the Auth user last, so that after a failure the caller's token is still valid for a retry. */
        async deleteAccount(uid) {
            await accountRepository.deleteUserRecords(uid);
            await entitlementRepository.deleteRecords(uid);
            await quizRepository.deleteResults(uid);
            await accountRepository.deleteUser(uid);
        },

        async getAccountStatus(uid, ipAddress) {
            if (ipAddress) {
                await rateLimiter.consumeRequest(STATUS_RATE_LIMIT, ipAddress);
            }
            return { isDeleted: !(await accountRepository.hasUser(uid)) };
        },
    };
}
