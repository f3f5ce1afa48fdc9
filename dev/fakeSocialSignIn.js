/**
 * The one-tap test login. Each provider signs in as PROVIDER-tester@example.com, or as the address
 * given to `setEmail`. Only the Auth emulator accepts plain JSON as an ID token.
 */
export function createFakeSocialSignIn() {
    let chosenEmail = null;

    return {
        providers: ['apple', 'google'],

        setEmail(email) {
            chosenEmail = email;
        },

        async requestToken(provider) {
            const email = chosenEmail ?? `${provider}-tester@example.com`;
            return { provider, idToken: JSON.stringify({ sub: email, email, email_verified: true }) };
        },

        revokeAppleToken: async () => true,
    };
}
