import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `confirm({ icon, title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to a boolean,
 * and `showMessage({ title, message })`, which resolves when the dialog closes. `showActionSheet` serves useChoiceSheet.
 */
export function useDialog() {
    return useContext(DialogContext);
}
