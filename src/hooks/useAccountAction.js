import { useMutation } from '@tanstack/react-query';
import { findErrorNotice } from '../utilities/account/accountNotices';
import { useServices } from './useServices';

/**
 * Tracks the latest of a screen's mutually exclusive actions. `startAction(name, operation)` runs the
 * async function `operation`; `runningAction` and `completedAction` are that `name` or null.
 */
export function useAccountAction() {
    const { crashReporter } = useServices();
    const { mutate, reset, variables, isPending, isSuccess, data, error } = useMutation({
        mutationFn: ({ operation }) => operation(),
        // Fail when offline. A paused purchase or deletion would start unexpectedly on reconnection.
        networkMode: 'always',
        onError(actionError) {
            if (!findErrorNotice(actionError)) {
                crashReporter.reportError(actionError);
            }
        },
    });

    return {
        runningAction: isPending ? variables.name : null,
        completedAction: isSuccess ? variables.name : null,
        result: data,
        error,
        startAction: (name, operation) => mutate({ name, operation }),
        retryAction: () => mutate(variables),
        resetAction: reset,
    };
}
