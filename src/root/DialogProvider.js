import { useActionSheet } from '@expo/react-native-action-sheet';
import { useMemo, useState } from 'react';
import Dialog from '../components/Dialog';
import { recordViewChange } from '../components/DoubleTapGuard';
import { DialogContext } from '../hooks/useDialog';

/** Shows the dialogs requested through useDialog, one at a time in request order. */
export default function DialogProvider({ children }) {
    const { showActionSheetWithOptions } = useActionSheet();
    const [requests, setRequests] = useState([]);
    const [request] = requests;

    const dialog = useMemo(() => {
        const openDialog = (content) =>
            new Promise((resolve) => setRequests((queue) => [...queue, { ...content, resolve }]));
        return {
            showMessage: ({ title, message }) => openDialog({ title, message, choices: [{ label: 'OK' }] }),
            confirm: ({ icon, title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
                openDialog({
                    icon,
                    title,
                    message,
                    choices: [
                        { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', result: true },
                        { label: cancelLabel, variant: 'secondary', result: false },
                    ],
                }),
            showActionSheet(options, onClose) {
                recordViewChange();
                showActionSheetWithOptions(options, (selectedIndex) => {
                    recordViewChange();
                    onClose(selectedIndex);
                });
            },
        };
    }, [showActionSheetWithOptions]);

    function closeDialog(result) {
        setRequests((queue) => queue.filter((queuedRequest) => queuedRequest !== request));
        request.resolve(result);
    }

    return (
        <DialogContext value={dialog}>
            {children}
            {request && (
                <Dialog
                    icon={request.icon}
                    title={request.title}
                    message={request.message}
                    actions={request.choices.map(({ result, ...button }) => ({
                        ...button,
                        onPress: () => closeDialog(result),
                    }))}
                    onDismiss={() => closeDialog(false)}
                />
            )}
        </DialogContext>
    );
}
