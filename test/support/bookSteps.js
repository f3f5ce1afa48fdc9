import { screen } from '@testing-library/react-native';
import { createBooksStore } from '../../src/stores/booksStore';
import { pressControl, renderApp, TEST_UID } from './renderApp';

/** Stores the book "Party" before the app renders. */
export async function seedBook(services, itemIds, fields) {
    const { load, updateBook } = createBooksStore({ services, uid: TEST_UID }).getState();
    await load();
    await updateBook('party', () => ({ title: 'Party', itemIds, ...fields }));
}

export async function openSeededBook(services) {
    await renderApp(services);
    await pressControl('My Books');
    await pressControl('Party');
}

/** The titles of the open book's pages, in order. */
export function listBookPageTitles() {
    return screen
        .queryAllByRole('radio', { name: /^Page \d/ })
        .map(({ props }) => props.accessibilityLabel.replace(/^Page \d+, /, ''));
}
