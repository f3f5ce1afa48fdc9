import { useState } from 'react';
import Dialog from '../Dialog';
import TextField from '../TextField';

const CONFIRMATION_WORD = 'DELETE';

export default function DeleteAccountDialog({ storeName, onConfirm, onClose }) {
    const [text, setText] = useState('');
    const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;

    return (
        <Dialog
            title="Delete your account?"
            message={
                'Your pages, streak, quiz results and messages will be gone for good.\n\n' +
                `This does not cancel a subscription. Billing continues until you cancel it in ${storeName}.`
            }
            actions={[
                { label: 'Delete forever', variant: 'danger', isDisabled: !isConfirmed, onPress: onConfirm },
                { label: 'Keep my account', variant: 'secondary', onPress: onClose },
            ]}
            onDismiss={onClose}
        >
            <TextField
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                value={text}
                onChangeText={setText}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
            />
        </Dialog>
    );
}
