import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import Dialog from '../../src/components/Dialog';
import { getInterfaceOrientation } from '../fakes/FakeIosModal';

jest.mock('react-native/Libraries/Modal/Modal', () => require('../fakes/FakeIosModal'));

function Dialogs({ titles }) {
    return (
        <View>
            {titles.map((title) => (
                <Dialog key={title} title={title} onDismiss={jest.fn()} />
            ))}
        </View>
    );
}

test('stays in landscape on an iPhone', () => {
    render(<Dialogs titles={['Delete this page?']} />);

    expect(screen.getByText('Delete this page?')).toBeOnTheScreen();
    expect(getInterfaceOrientation('landscape')).toBe('landscape');
});

test('a dialog that opens over another appears when that one closes', () => {
    render(<Dialogs titles={['Rename page']} />);
    screen.rerender(<Dialogs titles={['Rename page', 'We couldn’t make a copy']} />);

    screen.rerender(<Dialogs titles={['We couldn’t make a copy']} />);

    expect(screen.getByText('We couldn’t make a copy')).toBeOnTheScreen();
});

test('a waiting dialog that is withdrawn does not block the next one', () => {
    render(<Dialogs titles={['Rename page', 'Keep your page?']} />);

    screen.rerender(<Dialogs titles={['Sign out?']} />);

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});
