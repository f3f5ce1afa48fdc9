import { createHtmlEndpoint } from '../http/htmlEndpoint.js';
import { renderTemplate } from '../templates.js';

export function createPageController({ getSettings }) {
    function createArticlePage(title, fileName) {
        return createHtmlEndpoint(({ nonce }) => {
            const { functionsUrl, operatorName, supportEmail } = getSettings();
            const contentHtml = renderTemplate(fileName, { functionsUrl, operatorName, supportEmail });
            return renderTemplate('article.mustache', { nonce, title, functionsUrl, contentHtml });
        });
    }

    return {
        openApp: createHtmlEndpoint(({ nonce }) => renderTemplate('openApp.mustache', { nonce })),
        terms: createArticlePage('Terms of Use', 'terms.mustache'),
        privacy: createArticlePage('Privacy Policy', 'privacy.mustache'),
        accountDeletion: createArticlePage('Delete your account', 'accountDeletion.mustache'),
    };
}
