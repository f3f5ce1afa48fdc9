import { useEffect, useRef, useState } from 'react';
import { yieldToEventLoop } from '../scheduling/yieldToEventLoop';
import { useAction } from './useAction';

/**
 * useAction for work in steps. `performAction(input, { reportProgress, setProgress, signal })` awaits
 * `reportProgress(fraction)` before each step. After `cancelAction()` or unmounting, that call ends the action without an
 * error. `setProgress` and `signal` are for a step that has progress and cancellation of its own.
 */
export function useCancellableAction(performAction, options) {
    const controllerRef = useRef(null);
    const [progress, setProgress] = useState(0);

    const cancelAction = () => controllerRef.current?.abort();
    useEffect(() => cancelAction, []);

    async function reportProgress(fraction) {
        setProgress(fraction);
        await yieldToEventLoop();
        if (controllerRef.current.signal.aborted) {
            throw new Error('The action was cancelled');
        }
    }

    const [runAction, { isPending }] = useAction(async (input) => {
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setProgress(0);
        try {
            await performAction(input, { reportProgress, setProgress, signal });
        } catch (error) {
            if (!signal.aborted) {
                throw error;
            }
        }
    }, options);

    return [runAction, { isPending, progress, cancelAction }];
}
