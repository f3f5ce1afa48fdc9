/** Lets pending touches and renders run between two long steps. */
export function yieldToEventLoop() {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
