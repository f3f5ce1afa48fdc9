import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import Dialog from '../../src/components/Dialog';

test('stays in landscape on an iPhone', () => {
    render(<Dialog title="Delete this page?" onDismiss={jest.fn()} />);

    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
