import { requestCode, signIn } from './api.js';
import { getElement } from './page.js';

const ERROR_MESSAGES = {
    'invalid-body': 'That doesn’t look like an email address.',
    'invalid-code': 'That code isn’t right. Check the email and try again.',
    'expired-code': 'That code has expired. Get a new one.',
    'too-many-attempts': 'That was too many tries. Get a new code.',
    'rate-limited': 'Too many codes were requested. Try again in a few minutes.',
};
const DEFAULT_ERROR_MESSAGE = 'We couldn’t sign you in. Check your connection and try again.';

export function createSignInView({ onSignIn }) {
    const emailForm = getElement('email-form');
    const codeForm = getElement('code-form');
    const errorText = getElement('sign-in-error');
    let codeRequest = null;

    function showForm(form, errorMessage = '') {
        emailForm.hidden = form !== emailForm;
        codeForm.hidden = form !== codeForm;
        errorText.textContent = errorMessage;
        codeForm.reset();
        form.querySelector('input').focus();
    }

    function handleSubmit(form, submitForm) {
        form.addEventListener('submit', async (event) => {
            event.preventDefault();
            const button = form.querySelector('.button');
            button.disabled = true;
            errorText.textContent = '';
            try {
                await submitForm();
            } catch (error) {
                errorText.textContent = ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE;
            }
            button.disabled = false;
        });
    }

    handleSubmit(emailForm, async () => {
        codeRequest = await requestCode(getElement('email').value);
        getElement('code-hint').textContent = `Type the code from the email we sent to ${codeRequest.email}.`;
        showForm(codeForm);
    });
    handleSubmit(codeForm, async () => {
        await signIn(codeRequest, getElement('code').value);
        onSignIn();
    });
    getElement('restart-sign-in').addEventListener('click', () => showForm(emailForm));

    return { showEmailForm: (errorMessage) => showForm(emailForm, errorMessage) };
}
