import { DamagedDataError } from './damagedDataError';

/** Throws a DamagedDataError when `json` is malformed, as it is after a truncation or with a zeroed block. */
export function parseJson(json) {
    try {
        return JSON.parse(json);
    } catch {
        // The SyntaxError is not kept as a cause, because it quotes the user's data.
        throw new DamagedDataError(`The JSON text of length ${json.length} is malformed`);
    }
}
