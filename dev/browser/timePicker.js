import { createTimePicker } from '../../src/services/timePicker';

const INPUT_STYLE = {
    font: '20px DMSans-Bold',
    padding: 12,
    marginBottom: 12,
    border: 0,
    borderRadius: 12,
    background: 'whitesmoke',
};

function BrowserTimeInput({ time, onChange }) {
    function handleChange({ target }) {
        // The value is empty while the time is incomplete.
        if (target.value !== '') {
            onChange(target.value);
        }
    }

    return <input type="time" aria-label="Time" defaultValue={time} onChange={handleChange} style={INPUT_STYLE} />;
}

/** The browser's time input in place of the phone's picker. */
export function createBrowserTimePicker() {
    return { ...createTimePicker(), TimePicker: BrowserTimeInput };
}
