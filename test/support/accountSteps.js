import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readLatestMail } from './backend';
import { launchApp, pressControl } from './renderApp';

export async function launchToSignIn(services) {
    launchApp(services);
    await pressControl('Skip');
    await screen.findByLabelText('Sign in with your email');
    return services;
}

export async function requestLink(email) {
    fireEvent.changeText(await screen.findByLabelText('Sign in with your email'), email);
    await pressControl('Email me a link');
}

export async function submitCode(code) {
    fireEvent.changeText(await screen.findByLabelText('Or enter the email’s code'), code);
    await pressControl('Sign in');
}

/** Needs the local backend, whose mail server receives the code. */
export async function signInByMail(email) {
    await requestLink(email);
    await screen.findByText('Check your email');
    await submitCode((await readLatestMail(email)).code);
}

export async function signOut() {
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await screen.findByLabelText('Sign in with your email');
}

/** From Settings. */
export async function confirmAccountDeletion() {
    await pressControl('Delete account');
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
    await pressControl('Delete forever');
}

export async function deleteAccount() {
    await pressControl('Settings', 'tab');
    await confirmAccountDeletion();
}

export async function returnToForeground({ lifecycle }) {
    await act(async () => lifecycle.setIsForeground(false));
    await act(async () => lifecycle.setIsForeground(true));
}

/** Makes `url` the link that starts the next launch. */
export function setLaunchUrl(url) {
    Linking.getInitialURL.mockResolvedValueOnce(url);
}

/** Delivers `url` to the running app. */
export async function openLink(url) {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    await act(async () => listener({ url }));
}
