import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { getInstant } from '../utilities/localDate';

// The system pickers take a Date. This day has no daylight saving transition, so every time exists on it.
const REFERENCE_DATE = '2025-01-15';

const parseTime = (time) => getInstant(REFERENCE_DATE, time);
const serializeTime = (instant) => dayjs(instant).format('HH:mm');

function AndroidTimeDialog({ time, onChange, onClose }) {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: 'time',
            value: parseTime(time),
            onValueChange(event, instant) {
                onClose();
                onChange(serializeTime(instant));
            },
            onDismiss: onClose,
        }),
    );
    useEffect(() => {
        openDialog();
    }, []);
    return null;
}

function IosTimeSpinner({ time, onChange }) {
    return (
        <DateTimePicker
            testID="time-picker"
            mode="time"
            display="spinner"
            value={parseTime(time)}
            onValueChange={(event, instant) => onChange(serializeTime(instant))}
        />
    );
}

/** Times are 'HH:mm' strings. */
export function createTimePicker() {
    return {
        /** `<TimePicker time onChange onClose />` opens the system picker when it mounts. */
        TimePicker: Platform.OS === 'android' ? AndroidTimeDialog : IosTimeSpinner,

        formatTime: (time) => dayjs(parseTime(time)).format(getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm A'),
    };
}
