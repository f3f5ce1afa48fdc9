import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import OptionRow from '../OptionRow';
import SegmentedControl from '../SegmentedControl';
import Toggle from '../Toggle';
import CopyCountField from './CopyCountField';

const PAPER_OPTIONS = [
    { value: 'a4', label: 'A4' },
    { value: 'letter', label: 'Letter' },
];
const STYLE_OPTIONS = [
    { value: false, label: 'Line art only' },
    { value: true, label: 'Colored' },
];

export default function PrintOptions({ options, hasStyleOption, onChangePaper, onChange }) {
    return (
        <View style={styles.options}>
            <OptionRow label="Paper">
                <SegmentedControl
                    label="Paper"
                    options={PAPER_OPTIONS}
                    value={options.paper}
                    onChange={onChangePaper}
                />
            </OptionRow>
            {hasStyleOption && (
                <OptionRow label="Style">
                    <SegmentedControl
                        label="Style"
                        options={STYLE_OPTIONS}
                        value={options.isColored}
                        onChange={(isColored) => onChange({ isColored })}
                    />
                </OptionRow>
            )}
            <OptionRow label="Copies of each">
                <CopyCountField value={options.copyCount} onChange={(copyCount) => onChange({ copyCount })} />
            </OptionRow>
            <OptionRow label="Add a name line">
                <Toggle
                    label="Add a name line"
                    value={options.hasNameLine}
                    onChange={(hasNameLine) => onChange({ hasNameLine })}
                />
            </OptionRow>
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
});
