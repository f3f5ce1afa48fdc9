import { useDialog } from '../useDialog';

const DISCARD_QUESTION = {
    title: 'Leave without saving?',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep editing',
    isDestructive: true,
};

/** Returns `confirmDiscard(onDiscard)`, which first asks the user if there is a `message` about what would be lost. */
export function useConfirmDiscard(message) {
    const { confirm } = useDialog();

    return async function confirmDiscard(onDiscard) {
        if (!message || (await confirm({ ...DISCARD_QUESTION, message }))) {
            onDiscard();
        }
    };
}
