import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import AlertText from '../../src/components/AlertText';

test('announces each new message once', () => {
    const { rerender } = render(<AlertText message="Not saved" />);

    rerender(<AlertText message="Not saved" />);
    rerender(<AlertText message="Saved" />);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Not saved'], ['Saved']]);
});
