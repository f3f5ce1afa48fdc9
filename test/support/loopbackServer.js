import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Starts an HTTP server that records its `requests` and answers them with `responses`, each
 * `{ status, body }`, in order. It never answers a request after the last response.
 */
export async function startLoopbackServer(responses) {
    const requests = [];
    const server = createServer(async (request, response) => {
        requests.push({ url: request.url, headers: request.headers, body: JSON.parse(await text(request)) });
        if (requests.length <= responses.length) {
            const { status, body = {} } = responses[requests.length - 1];
            response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        requests,
        url: `http://127.0.0.1:${server.address().port}`,
        stop() {
            server.close();
            server.closeAllConnections();
        },
    };
}
