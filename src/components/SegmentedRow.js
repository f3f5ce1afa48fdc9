import OptionRow from './OptionRow';
import SegmentedControl from './SegmentedControl';

export default function SegmentedRow({ label, ...controlProps }) {
    return (
        <OptionRow label={label}>
            <SegmentedControl label={label} {...controlProps} />
        </OptionRow>
    );
}
