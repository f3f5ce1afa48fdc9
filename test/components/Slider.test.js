import { render, screen } from '@testing-library/react-native';
import Slider from '../../src/components/Slider';
import { stepSlider } from '../support/createSteps';

test.each([
    ['increment', 50, 55],
    ['decrement', 50, 45],
    ['increment', 98, 100],
    ['decrement', 2, 0],
])('the screen reader action %s moves %i to %i', (actionName, value, expectedValue) => {
    const onChange = jest.fn();
    render(<Slider label="Size" value={value} minimum={0} maximum={100} onChange={onChange} />);

    stepSlider('Size', actionName);

    expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('gives screen readers the value as text', () => {
    render(<Slider label="Size" value={3} minimum={1} maximum={5} onChange={jest.fn()} />);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '3 of 5' });
});
