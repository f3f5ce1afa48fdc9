import OptionRow from './OptionRow';
import Toggle from './Toggle';

export default function ToggleRow({ label, ...toggleProps }) {
    return (
        <OptionRow label={label}>
            <Toggle label={label} {...toggleProps} />
        </OptionRow>
    );
}
