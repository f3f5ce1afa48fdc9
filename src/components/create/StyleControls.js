import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { applyPreset, applySliderValue, FILTER_RANGES } from '../../utilities/create/filterPresets';
import Chip from '../Chip';
import OptionRow from '../OptionRow';
import SliderRow from '../SliderRow';
import Toggle from '../Toggle';

const PRESET_LABELS = { simple: 'Simple', standard: 'Standard', detailed: 'Detailed', custom: 'Custom' };
const SLIDER_LABELS = { threshold: 'Line threshold', thickness: 'Line thickness', blur: 'Smooth detail' };

/** `onUpdateRecipe` receives a function from the current recipe to its changes. */
export default function StyleControls({ recipe: { filter, hasShading }, onUpdateRecipe }) {
    const updateFilter = (getFilter) => onUpdateRecipe((recipe) => ({ filter: getFilter(recipe.filter) }));

    return (
        <>
            <View role="radiogroup" aria-label="Preset" style={styles.presets}>
                {Object.entries(PRESET_LABELS).map(([preset, label]) => (
                    <Chip
                        key={preset}
                        label={label}
                        isStretched
                        isSelected={filter.preset === preset}
                        onPress={() => updateFilter((current) => applyPreset(current, preset))}
                    />
                ))}
            </View>
            {Object.entries(SLIDER_LABELS).map(([name, label]) => (
                <SliderRow
                    key={name}
                    label={label}
                    value={filter[name]}
                    {...FILTER_RANGES[name]}
                    onChange={(value) => updateFilter((current) => applySliderValue(current, name, value))}
                />
            ))}
            <View style={styles.switches}>
                <OptionRow label="Invert" variant="caption">
                    <Toggle
                        label="Invert"
                        value={filter.invert}
                        onChange={(invert) => updateFilter((current) => ({ ...current, invert }))}
                    />
                </OptionRow>
                <OptionRow label="Shading" variant="caption">
                    <Toggle
                        label="Shading"
                        value={hasShading}
                        onChange={(isOn) => onUpdateRecipe(() => ({ hasShading: isOn }))}
                    />
                </OptionRow>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    switches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
});
