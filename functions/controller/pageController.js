import { createPage } from '../http/page.js';
import { renderTemplate } from '../templates.js';

export function createPageController({ getSettings }) {
    function createArticlePage(title, fileName) {
        return createPage(({ nonce }) => {
            const { functionsUrl, operatorName, supportEmail } = getSettings();
            const contentHtml = renderTemplate(fileName, { functionsUrl, operatorName, supportEmail });
            return renderTemplate('article.mustache', { nonce, title, functionsUrl, contentHtml });
        });
    }

    return {
        openApp: createPage(({ nonce }) => renderTemplate('openApp.mustache', { nonce })),
        terms: createArticlePage('Terms of Use', 'terms.mustache'),
        privacy: createArticlePage('Privacy Policy', 'privacy.mustache'),
        accountDeletion: createArticlePage('Delete your account', 'accountDeletion.mustache'),
    };
}
