import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import Button from '../Button';
import OptionRow from '../OptionRow';
import SegmentedRow from '../SegmentedRow';
import ToggleRow from '../ToggleRow';
import CopyCountField from './CopyCountField';

const PAPER_OPTIONS = [
    { value: 'a4', label: 'A4' },
    { value: 'letter', label: 'Letter' },
];
const STYLE_OPTIONS = [
    { value: false, label: 'Line art only' },
    { value: true, label: 'Colored' },
];
const ORDER_OPTIONS = [
    { value: 'sets', label: 'Set per child' },
    { value: 'stacks', label: 'Stack per page' },
];

/** Shows only the options that can change the job of `sources`. */
export default function PrintOptions({
    sources,
    options,
    hasStyleOption,
    onChangePaper,
    onChangeSheet,
    onChangeCopies,
}) {
    const [isExpanded, setIsExpanded] = useState(false);
    const bindOption = (name, onChange = onChangeSheet) => ({
        value: options[name],
        onChange: (value) => onChange({ [name]: value }),
    });
    const hasDarkOption = sources.some(({ isInverted, hasColor }) => isInverted && !(hasColor && options.isColored));
    const areAllWorksheets = options.isWorksheet && sources.every(({ hasWorksheet }) => hasWorksheet);

    return (
        <View style={styles.options}>
            <SegmentedRow label="Paper" options={PAPER_OPTIONS} value={options.paper} onChange={onChangePaper} />
            {hasStyleOption && <SegmentedRow label="Style" options={STYLE_OPTIONS} {...bindOption('isColored')} />}
            {hasDarkOption && <ToggleRow label="White lines on black" {...bindOption('isDark')} />}
            {sources.some(({ hasWorksheet }) => hasWorksheet) && (
                <ToggleRow label="Worksheet" {...bindOption('isWorksheet')} />
            )}
            <OptionRow label="Copies of each">
                <CopyCountField {...bindOption('copyCount', onChangeCopies)} />
            </OptionRow>
            {isExpanded ? (
                <>
                    {sources.length > 1 && (
                        <SegmentedRow label="Order" options={ORDER_OPTIONS} {...bindOption('order', onChangeCopies)} />
                    )}
                    <ToggleRow
                        label="Two pages per sheet"
                        value={options.pagesPerSheet === 2}
                        onChange={(isOn) => onChangeSheet({ pagesPerSheet: isOn ? 2 : 1 })}
                    />
                    {!areAllWorksheets && <ToggleRow label="Add a name line" {...bindOption('hasNameLine')} />}
                </>
            ) : (
                <Button variant="text" label="More options" onPress={() => setIsExpanded(true)} style={styles.more} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.xs },
    more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
