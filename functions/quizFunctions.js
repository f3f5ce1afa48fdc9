export function createQuizFunctions() {
    return {};
}
