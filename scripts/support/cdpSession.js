// CommonJS, because both Node scripts and Jest load this file.
const sessionsByPage = new WeakMap();

/** One session per page: a second one would reset the emulated safe area at the next reload. */
function getCdpSession(page) {
    if (!sessionsByPage.has(page)) {
        sessionsByPage.set(page, page.context().newCDPSession(page));
    }
    return sessionsByPage.get(page);
}

module.exports = { getCdpSession };
