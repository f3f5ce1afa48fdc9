import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts a loopback HTTP server that records `requests` and answers each with the response set by `setResponse`. */
export async function startMockApi() {
    const requests = [];
    let nextResponse = { status: 200, body: {} };

    const server = createServer(({ method, url, headers }, response) => {
        requests.push({ method, url, authorization: headers.authorization });
        response.writeHead(nextResponse.status, { 'Content-Type': 'application/json', Connection: 'close' });
        response.end(JSON.stringify(nextResponse.body));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        requests,
        setResponse(status, body = {}) {
            nextResponse = { status, body };
        },
        stop: () => once(server.close(), 'close'),
    };
}
