// A Pressable has a tabindex whether or not it was given a role. The browser's Modal adds focus traps with no role.
const CONTROL_SELECTOR = ':is([tabindex]:not([role=presentation], [role=none]), [role=slider], input, textarea)';

/** Resolves to `{ role, label, width, height }` of each visible control that screen readers can reach. */
export function listControls(page) {
    return page.locator(`${CONTROL_SELECTOR}:visible`).evaluateAll((elements) =>
        elements
            .filter((element) => !element.closest('[aria-hidden=true]'))
            // The action sheet's backdrop wraps its buttons, and does the same as Cancel.
            .filter((element) => !element.querySelector('[aria-label=Cancel]'))
            .map((element) => ({
                role: element.matches('input, textarea') ? 'textbox' : element.getAttribute('role'),
                // Icons are characters of the private use area.
                label: element.getAttribute('aria-label') ?? element.textContent.replace(/\p{Co}/gu, ''),
                width: element.offsetWidth,
                height: element.offsetHeight,
            })),
    );
}
