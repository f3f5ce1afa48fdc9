import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { applyPreset, applySliderValue, FILTER_RANGES } from '../../utilities/create/filterPresets';
import Chip from '../Chip';
import OptionRow from '../OptionRow';
import SliderRow from '../SliderRow';
import Toggle from '../Toggle';

const PRESET_LABELS = { simple: 'Simple', standard: 'Standard', detailed: 'Detailed', custom: 'Custom' };
const SLIDER_LABELS = { threshold: 'Line threshold', thickness: 'Line thickness', blur: 'Smooth detail' };

export default function FilterControls({ filter, onChange }) {
    return (
        <>
            <View role="radiogroup" aria-label="Preset" style={styles.presets}>
                {Object.entries(PRESET_LABELS).map(([preset, label]) => (
                    <Chip
                        key={preset}
                        label={label}
                        isStretched
                        isSelected={filter.preset === preset}
                        onPress={() => onChange(applyPreset(filter, preset))}
                    />
                ))}
            </View>
            {Object.entries(SLIDER_LABELS).map(([name, label]) => (
                <SliderRow
                    key={name}
                    label={label}
                    value={filter[name]}
                    {...FILTER_RANGES[name]}
                    onChange={(value) => onChange(applySliderValue(filter, name, value))}
                />
            ))}
            <OptionRow label="Invert" variant="caption">
                <Toggle label="Invert" value={filter.invert} onChange={(invert) => onChange({ ...filter, invert })} />
            </OptionRow>
        </>
    );
}

const styles = StyleSheet.create({
    presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
