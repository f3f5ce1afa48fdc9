import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { createTimePicker } from '../../src/services/timePicker';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
    ['19:05', true],
    ['7:05 PM', false],
])('formatTime gives %s when uses24hourClock is %s', (expectedLabel, uses24hourClock) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(createTimePicker().formatTime('19:05')).toBe(expectedLabel);
});

describe('on Android', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
        jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    });

    test('reports the time that the dialog returns', () => {
        const { TimePicker } = createTimePicker();
        const onChange = jest.fn();
        render(<TimePicker time="19:00" onChange={onChange} onClose={() => {}} />);
        const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

        onValueChange({}, new Date('2027-03-10T08:05'));

        expect(onChange).toHaveBeenCalledWith('08:05');
    });

    test('does not reopen the dialog when the parent renders again', () => {
        const { TimePicker } = createTimePicker();
        const { rerender } = render(<TimePicker time="19:00" onChange={() => {}} onClose={() => {}} />);

        rerender(<TimePicker time="19:00" onChange={() => {}} onClose={() => {}} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
});
