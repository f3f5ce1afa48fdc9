// The entry point that the Functions emulator loads: the production functions with local settings and a fake store.
const { createFunctions } = require('../../functions/createFunctions.js');
const { getBackendUrls, loopbackHost, ports } = require('../ports.js');
const { fakeStoreVerifier } = require('./fakeStoreVerifier.js');

const { authUrl, functionsUrl } = getBackendUrls(process.env.LINNET_BACKEND_HOST);

const settings = {
    functionsUrl,
    smtpUrl: `smtp://${loopbackHost}:${ports.smtp}`,
    mailFrom: 'Linnet <hello@linnet.test>',
    operatorName: 'Linnet',
    supportEmail: 'support@linnet.test',
    webApiKey: 'demo-api-key',
    identityToolkitUrl: `${authUrl}/identitytoolkit.googleapis.com`,
    secureTokenUrl: `${authUrl}/securetoken.googleapis.com`,
};

module.exports = createFunctions({
    getSettings: () => settings,
    storeVerifiers: { apple: fakeStoreVerifier, google: fakeStoreVerifier },
});
