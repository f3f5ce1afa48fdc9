import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { fonts, typography } from '../../styles/theme';
import { codeFormSchema, formatCode } from '../../utilities/account/signInInput';
import TextField from '../TextField';
import ActionButton from './ActionButton';

export default function CodeForm({ runningAction, onEdit, onSubmit, onResend, onChangeEmail }) {
    const { control, handleSubmit, reset } = useForm({
        resolver: zodResolver(codeFormSchema),
        defaultValues: { code: '' },
    });
    const submitForm = handleSubmit(({ code }) => onSubmit(code));

    function resendLink() {
        reset();
        onResend();
    }

    return (
        <>
            <Controller
                control={control}
                name="code"
                rules={{ onChange: onEdit }}
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label="Or enter the email’s code"
                        placeholder="XXXX-XXXX"
                        value={field.value}
                        error={fieldState.error?.message}
                        onChangeText={(text) => field.onChange(formatCode(text))}
                        onSubmitEditing={submitForm}
                        readOnly={runningAction !== null}
                        autoComplete="one-time-code"
                        autoCapitalize="characters"
                        autoCorrect={false}
                        enterKeyHint="go"
                        inputStyle={styles.code}
                    />
                )}
            />
            <ActionButton action="redeemCode" runningAction={runningAction} label="Sign in" onPress={submitForm} />
            <View style={styles.alternatives}>
                <ActionButton
                    action="resendLink"
                    runningAction={runningAction}
                    variant="text"
                    isCompact
                    label="Send a new link"
                    onPress={resendLink}
                />
                <ActionButton
                    runningAction={runningAction}
                    variant="text"
                    isCompact
                    label="Change email"
                    onPress={onChangeEmail}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: fonts.bold, fontSize: typography.heading.fontSize, letterSpacing: 3, textAlign: 'center' },
    alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
