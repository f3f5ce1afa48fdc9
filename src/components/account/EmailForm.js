import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { emailFormSchema } from '../../utilities/account/signInInput';
import Button from '../Button';
import TextField from '../TextField';
import ActionButton from './ActionButton';

export default function EmailForm({ defaultEmail, canEnterCode, runningAction, onEdit, onSubmit, onEnterCode }) {
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(emailFormSchema),
        defaultValues: { email: defaultEmail },
    });
    const submitForm = handleSubmit(({ email }) => onSubmit(email));

    return (
        <>
            <Controller
                control={control}
                name="email"
                rules={{ onChange: onEdit }}
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label="Sign in with your email"
                        icon="email-outline"
                        placeholder="you@example.com"
                        value={field.value}
                        error={fieldState.error?.message}
                        onChangeText={field.onChange}
                        onSubmitEditing={submitForm}
                        readOnly={runningAction !== null}
                        inputMode="email"
                        autoComplete="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="send"
                    />
                )}
            />
            <ActionButton
                action="requestLink"
                runningAction={runningAction}
                label="Email me a link"
                onPress={submitForm}
            />
            {canEnterCode && <Button variant="text" isCompact label="I already have a code" onPress={onEnterCode} />}
        </>
    );
}
