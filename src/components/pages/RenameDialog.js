import { Controller, useForm } from 'react-hook-form';
import { MAX_TITLE_LENGTH } from '../../utilities/pages/pageSchema';
import Dialog from '../Dialog';
import TextField from '../TextField';

const TITLE_RULES = {
    validate: (title) => title.trim() !== '' || 'Give your page a name.',
    maxLength: { value: MAX_TITLE_LENGTH, message: `Use up to ${MAX_TITLE_LENGTH} characters.` },
};

export default function RenameDialog({ initialTitle, onRename, onClose }) {
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { title: initialTitle } });

    const submitTitle = handleSubmit(async ({ title }) => {
        try {
            await onRename(title.trim());
            onClose();
        } catch {
            setError('title', { message: 'We couldn’t save the name. Please try again.' });
        }
    });

    return (
        <Dialog
            title="Rename page"
            onDismiss={onClose}
            actions={[
                { label: 'Save name', isLoading: formState.isSubmitting, onPress: submitTitle },
                { label: 'Cancel', variant: 'secondary', onPress: onClose },
            ]}
        >
            <Controller
                name="title"
                control={control}
                rules={TITLE_RULES}
                render={({ field, fieldState }) => (
                    <TextField
                        label="Page name"
                        value={field.value}
                        error={fieldState.error?.message}
                        onChangeText={field.onChange}
                        onSubmitEditing={submitTitle}
                        returnKeyType="done"
                        autoFocus
                        selectTextOnFocus
                    />
                )}
            />
        </Dialog>
    );
}
