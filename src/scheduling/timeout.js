import { RequestError } from '../utilities/requestError';

/** Settles like `promise`, or rejects with a 'timeout' RequestError after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
    let timerId;
    const timeout = new Promise((resolve, reject) => {
        timerId = setTimeout(() => {
            reject(new RequestError(`No result after ${timeoutMs} ms`, { kind: 'timeout' }));
        }, timeoutMs);
    });
    return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
