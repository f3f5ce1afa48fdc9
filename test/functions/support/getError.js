/** Returns the status and error code of a `callFunction` response, such as '400 invalid-code'. */
export function getError({ status, data }) {
    return `${status} ${data.error?.code}`;
}
