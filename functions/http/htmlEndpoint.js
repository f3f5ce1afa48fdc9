import { onRequest } from 'firebase-functions/https';
import { randomBytes } from 'node:crypto';

/**
 * Defines a GET function that serves the HTML returned by `renderHtml({ nonce })`.
 * Only <script> and <style> elements with that nonce run. `getConnectUrls()` lists other servers the page may call.
 */
export function createHtmlEndpoint(renderHtml, { getConnectUrls = () => [] } = {}) {
    return onRequest((request, response) => {
        if (!['GET', 'HEAD'].includes(request.method)) {
            response.set('Allow', 'GET, HEAD').sendStatus(405);
            return;
        }
        const nonce = randomBytes(16).toString('hex');
        const connectOrigins = getConnectUrls().map((url) => new URL(url).origin);
        response.set({
            'Content-Security-Policy': [
                "default-src 'none'",
                `script-src 'nonce-${nonce}'`,
                `style-src 'nonce-${nonce}'`,
                'img-src data:',
                'font-src data:',
                ["connect-src 'self'", ...connectOrigins].join(' '),
                "base-uri 'none'",
                "frame-ancestors 'none'",
            ].join('; '),
            'Referrer-Policy': 'strict-origin',
            'X-Content-Type-Options': 'nosniff',
        });
        response.type('html').send(renderHtml({ nonce }));
    });
}
