import { onRequest } from 'firebase-functions/https';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createHtmlEndpoint } from '../http/htmlEndpoint.js';
import { MAX_MESSAGE_LENGTH, VISIBLE_CHARACTER_PATTERN } from '../service/supportService.js';
import { renderTemplate } from '../templates.js';

const CONSOLE_DIRECTORY = fileURLToPath(new URL('../public/console', import.meta.url));
const SCRIPT_NAMES = readdirSync(CONSOLE_DIRECTORY).filter((fileName) => fileName.endsWith('.js'));

/** The page is public and holds no user data: the functions that it calls check the agent role. */
export function createSupportConsoleController({ getSettings }) {
    function renderPage({ nonce }) {
        const { functionsUrl, webApiKey, identityToolkitUrl, secureTokenUrl } = getSettings();
        const pageSettings = {
            functionsUrl,
            webApiKey,
            identityToolkitUrl,
            secureTokenUrl,
            maxMessageLength: MAX_MESSAGE_LENGTH,
            visibleCharacterPattern: VISIBLE_CHARACTER_PATTERN.source,
        };
        return renderTemplate('console/page.mustache', {
            nonce,
            scriptUrl: `${functionsUrl}/supportConsole/main.js`,
            settingsJson: JSON.stringify(pageSettings),
        });
    }

    function getConnectUrls() {
        const { functionsUrl, identityToolkitUrl, secureTokenUrl } = getSettings();
        return [functionsUrl, identityToolkitUrl, secureTokenUrl];
    }

    const sendPage = createHtmlEndpoint(renderPage, { getConnectUrls });

    return {
        // A function has more than one URL, and a module script from another origin needs CORS.
        supportConsole: onRequest({ cors: true }, (request, response) => {
            const fileName = request.path.split('/').at(-1);
            return SCRIPT_NAMES.includes(fileName)
                ? response.sendFile(fileName, { root: CONSOLE_DIRECTORY })
                : sendPage(request, response);
        }),
    };
}
