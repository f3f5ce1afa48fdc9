import * as logger from 'firebase-functions/logger';
import { ApiError } from '../apiError.js';
import { renderTemplate } from '../templates.js';

const SMTP_TIMEOUT_MS = 10_000;
const UNREQUESTED_NOTE = 'If you didn’t ask to sign in, you can ignore this email.';

export function createMailer(getSettings) {
    return {
        /** `client` is 'app' or 'console'. */
        async sendSignInMail({ email, code, client, lifetimeMinutes }) {
            const { smtpUrl, mailFrom, functionsUrl } = getSettings();
            // Imported on demand, to keep it out of the other functions' cold start.
            const { createTransport } = await import('nodemailer');
            const transport = createTransport({
                url: smtpUrl,
                connectionTimeout: SMTP_TIMEOUT_MS,
                socketTimeout: SMTP_TIMEOUT_MS,
            });
            // Mail clients strip linnet:// links, so the mail links to a page that opens the app.
            const link = `${functionsUrl}/openApp#code=${code}`;
            const content =
                client === 'console'
                    ? renderConsoleMail({ code, lifetimeMinutes })
                    : renderAppMail({ link, code, lifetimeMinutes });
            try {
                await transport.sendMail({ from: mailFrom, to: email, ...content });
            } catch (error) {
                logger.error(`SMTP command ${error.command} failed with ${error.code} ${error.responseCode ?? ''}`);
                throw new ApiError(503, 'mail-unavailable', 'The SMTP server did not accept the mail');
            }
        },
    };
}

function renderAppMail({ link, code, lifetimeMinutes }) {
    const footnote = `The link and code work once, for ${lifetimeMinutes} minutes. Don’t share them with anyone. ${UNREQUESTED_NOTE}`;
    return {
        subject: 'Sign in to Linnet',
        text: [
            `Open this link on the phone or tablet where you use Linnet:\n${link}`,
            `Or type this code into the app: ${code}`,
            footnote,
        ].join('\n\n'),
        html: renderTemplate('signInMail.mustache', { link, code, footnote }),
    };
}

function renderConsoleMail({ code, lifetimeMinutes }) {
    const footnote = `The code works once, for ${lifetimeMinutes} minutes. Don’t share it with anyone. ${UNREQUESTED_NOTE}`;
    return {
        subject: 'Sign in to the Linnet support console',
        text: `Type this code into the support console: ${code}\n\n${footnote}`,
        html: renderTemplate('signInMail.mustache', { isConsole: true, code, footnote }),
    };
}
