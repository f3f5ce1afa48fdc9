import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

/**
 * Returns `[runAction, mutation]`, where `mutation` holds the busy, error and result state of `performAction(input)`.
 * `runAction(input)` is ignored while an earlier call is pending. A rejection is reported unless
 * `isExpectedError(error)`, and opens a dialog when `failureMessage` is a `{ title, message }`.
 */
export function useAction(performAction, { failureMessage, isExpectedError } = {}) {
    const { crashReporter } = useServices();
    const { showMessage } = useDialog();
    const queryClient = useQueryClient();
    const mutationKey = [useId()];

    const mutation = useMutation({
        mutationKey,
        mutationFn: async (input) => performAction(input),
        onError(error) {
            if (!isExpectedError?.(error)) {
                crashReporter.reportError(error);
            }
            if (failureMessage) {
                showMessage(failureMessage);
            }
        },
    });

    function runAction(input) {
        // `mutation.isPending` would let through a second call that arrives before the next render.
        if (queryClient.isMutating({ mutationKey }) === 0) {
            mutation.mutate(input);
        }
    }

    return [runAction, mutation];
}
