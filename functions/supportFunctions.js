export function createSupportFunctions() {
    return {};
}
