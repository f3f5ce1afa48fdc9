import { defineSecret, defineString, projectID } from 'firebase-functions/params';

// .env.example describes each parameter.
const secretParameters = {
    smtpUrl: defineSecret('SMTP_URL'),
    applePrivateKey: defineSecret('APPLE_PRIVATE_KEY'),
};

const parameters = {
    ...secretParameters,
    mailFrom: defineString('MAIL_FROM'),
    operatorName: defineString('OPERATOR_NAME'),
    supportEmail: defineString('SUPPORT_EMAIL'),
    webApiKey: defineString('WEB_API_KEY'),
    bundleId: defineString('APP_BUNDLE_ID'),
    appleAppId: defineString('APPLE_APP_ID'),
    appleIssuerId: defineString('APPLE_ISSUER_ID'),
    appleKeyId: defineString('APPLE_KEY_ID'),
    appleRootCertificate: defineString('APPLE_ROOT_CERTIFICATE'),
};

export const region = 'us-central1';
export const secrets = Object.values(secretParameters);

/** Returns the production settings, or throws an error that names every parameter without a value. */
export function getSettings() {
    const missingParameters = Object.values(parameters).filter((parameter) => !parameter.value());
    if (missingParameters.length > 0) {
        throw new Error(`Missing Functions settings: ${missingParameters.map(({ name }) => name).join(', ')}`);
    }
    return {
        ...Object.fromEntries(Object.entries(parameters).map(([key, parameter]) => [key, parameter.value()])),
        functionsUrl: `https://${region}-${projectID.value()}.cloudfunctions.net`,
        identityToolkitUrl: 'https://identitytoolkit.googleapis.com',
        secureTokenUrl: 'https://securetoken.googleapis.com',
        playApiUrl: 'https://androidpublisher.googleapis.com',
        appleApiUrls: {
            Production: 'https://api.storekit.apple.com',
            Sandbox: 'https://api.storekit-sandbox.apple.com',
        },
    };
}
