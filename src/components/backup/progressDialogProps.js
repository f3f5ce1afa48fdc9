import ProgressBar from '../ProgressBar';

// A restore reads the archive twice, and each pass fills half of the bar.
const STEPS = {
    packing: { verb: 'Packing', start: 0, span: 1 },
    checking: { verb: 'Checking', start: 0, span: 0.5 },
    restoring: { verb: 'Restoring', start: 0.5, span: 0.5 },
};

/** Props and not a component, so that one Dialog stays mounted from the progress to the outcome. */
export function getProgressDialogProps({ step, pageIndex, pageCount }, onCancel) {
    const { verb, start, span } = STEPS[step];
    const label = pageCount === 0 ? 'Getting ready…' : `${verb} page ${pageIndex + 1} of ${pageCount}`;

    return {
        message: 'Keep Linnet open until this is done.',
        children: <ProgressBar label={label} progress={start + (span * pageIndex) / Math.max(pageCount, 1)} />,
        actions: [{ label: 'Cancel', variant: 'secondary', onPress: onCancel }],
        onDismiss: onCancel,
    };
}
