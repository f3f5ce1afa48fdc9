import dayjs from 'dayjs';

// A local date is a 'YYYY-MM-DD' string in the device's time zone, so `<` and `===` compare calendar days.
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(instant) {
    return dayjs(instant).format(LOCAL_DATE_FORMAT);
}

export function addDays(localDate, dayCount) {
    return dayjs(localDate).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** Returns the Date at which the device's clock shows `time` ('HH:mm') on `localDate`. */
export function getInstant(localDate, time) {
    return dayjs(`${localDate}T${time}`).toDate();
}

export function getMsUntilMidnight(now) {
    return getInstant(addDays(getLocalDate(now), 1), '00:00') - now;
}
