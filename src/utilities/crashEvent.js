// A file name may contain spaces, so a URI or an absolute path is removed up to the closing quote
// or the end of the line.
const PRIVATE_TEXT_PATTERNS = [
    /\b(?:(?:file|content|ph|assets-library):\/|data:\w+\/)[^"'\n]*/g,
    /\B\/[\w.-]+\/[^"'\n]*/g,
    // iOS puts file names in typographic quotes.
    /“[^”]*”/g,
    /[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g,
];

function scrubText(text) {
    return text && PRIVATE_TEXT_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[removed]'), text);
}

/** Returns a Sentry event without file paths, image data, email addresses or attached values. */
export function scrubCrashEvent(event) {
    const { breadcrumbs, extra, request, user, ...publicFields } = event;
    const values = event.exception?.values.map((exception) => ({ ...exception, value: scrubText(exception.value) }));
    return { ...publicFields, message: scrubText(event.message), exception: values && { values } };
}
