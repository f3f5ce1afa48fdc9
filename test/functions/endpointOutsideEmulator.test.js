// The emulators always check revocation and always allow CORS, so these tests serve an endpoint without them.
import axios from 'axios';
import express from 'express';
import { once } from 'node:events';
import { z } from 'zod';
import { createEndpointFactory } from '../../functions/http/endpoint';

jest.mock('firebase-functions/logger');

let verifyIdToken;
let server;

beforeEach(async () => {
    verifyIdToken = jest.fn().mockResolvedValue({ uid: 'user-1' });
    const createEndpoint = createEndpointFactory({ verifyIdToken });
    const endpoint = createEndpoint({ bodySchema: z.object({}) }, ({ uid }) => ({ uid }));
    server = express().use(endpoint).listen(0, '127.0.0.1');
    await once(server, 'listening');
});

afterEach(() => once(server.close(), 'close'));

function sendRequest(method, headers) {
    return axios.request({ url: `http://127.0.0.1:${server.address().port}`, method, headers, validateStatus: null });
}

test('asks the Admin SDK to check revocation', async () => {
    await sendRequest('POST', { Authorization: 'Bearer id-token' });

    expect(verifyIdToken).toHaveBeenCalledWith('id-token', true);
});

test('answers an Auth outage with a 500 that omits the cause', async () => {
    verifyIdToken.mockRejectedValue(Object.assign(new Error('Connection reset'), { code: 'app/network-error' }));

    const response = await sendRequest('POST', { Authorization: 'Bearer id-token' });

    expect(response.status).toBe(500);
    expect(response.data).toEqual({ error: { code: 'internal', message: 'Internal server error' } });
});

test('allows the Authorization header in a CORS preflight', async () => {
    const response = await sendRequest('OPTIONS', { 'Access-Control-Request-Headers': 'authorization' });

    expect(response.headers['access-control-allow-headers']).toBe('authorization');
});
