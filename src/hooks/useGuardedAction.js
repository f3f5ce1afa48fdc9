import { useRef, useState } from 'react';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

/**
 * Returns `[runAction, isRunning]`. `runAction` ignores calls while `action` is running, and turns a rejection into
 * a crash report and a dialog with the `{ title, message }` of `failure`.
 */
export function useGuardedAction(action, failure) {
    const { crashReporter } = useServices();
    const { showMessage } = useDialog();
    // State alone would let through a second call that arrives before the next render.
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);

    async function runAction(...actionArguments) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await action(...actionArguments);
        } catch (error) {
            crashReporter.reportError(error);
            showMessage(failure);
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return [runAction, isRunning];
}
