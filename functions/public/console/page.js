/** The settings that the server rendered into the page. */
export const settings = JSON.parse(document.body.dataset.settings);

export function getElement(id) {
    return document.getElementById(id);
}

export function cloneTemplate(id) {
    return getElement(id).content.firstElementChild.cloneNode(true);
}

/** An account created through Apple or Google may have no email address. */
export function getThreadTitle({ email, userId }) {
    return email ?? `User ${userId}`;
}
