export function createAccountService({ accountRepository, entitlementRepository }) {
    return {
        /** Deletes the Auth user last, so that after a failure the caller's token is still valid for a retry. */
        async deleteAccount(uid) {
            await accountRepository.deleteUserRecords(uid);
            await entitlementRepository.deleteRecords(uid);
            await accountRepository.deleteUser(uid);
        },
    };
}
