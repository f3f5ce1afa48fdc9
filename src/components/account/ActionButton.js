import Button from '../Button';

/** A Button that shows progress while its `action` is running, and is disabled while another action is. */
export default function ActionButton({ action, runningAction, isDisabled, ...buttonProps }) {
    const isRunning = runningAction === action;
    return (
        <Button
            isLoading={isRunning}
            isDisabled={isDisabled || (runningAction !== null && !isRunning)}
            {...buttonProps}
        />
    );
}
