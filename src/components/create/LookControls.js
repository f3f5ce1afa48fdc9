import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { LOOK_LABELS, updateLook } from '../../utilities/create/looks';
import Icon from '../Icon';
import OptionRow from '../OptionRow';
import SegmentedControl from '../SegmentedControl';
import Toggle from '../Toggle';
import HairPicture from './HairPicture';
import PictureOption from './PictureOption';
import PictureOptionList from './PictureOptionList';

const PICTURE_SIZE = { width: 56, height: 56 };
const CHOICE_LABELS = { age: 'Age', legwear: 'Wears' };
const SWITCH_LABELS = { hasHat: 'Hat', hasGlasses: 'Glasses' };

function ChoiceRow({ label, ...controlProps }) {
    return (
        <OptionRow label={label} variant="caption">
            <SegmentedControl label={label} {...controlProps} />
        </OptionRow>
    );
}

/** Corrects the cartoon people of a page, who are drawn with `drawnLooks`. */
export default function LookControls({ recipe, drawnLooks, onUpdateRecipe }) {
    const [selectedIndex, setSelectedIndex] = useState(0);
    const personIndex = Math.min(selectedIndex, drawnLooks.length - 1);
    // A choice shows at once, before its page is drawn.
    const look = { ...drawnLooks[personIndex], ...recipe.looks[personIndex] };
    const changeLook = (changes) => onUpdateRecipe(({ looks }) => ({ looks: updateLook(looks, personIndex, changes) }));
    const getHairProps = (hair) => ({
        size: PICTURE_SIZE,
        isSelected: hair === look.hair,
        onPress: () => changeLook({ hair }),
    });

    return (
        <View style={styles.controls}>
            {drawnLooks.length > 1 && (
                <ChoiceRow
                    label="Person, from the left"
                    options={drawnLooks.map((_, index) => ({ value: index, label: String(index + 1) }))}
                    value={personIndex}
                    onChange={setSelectedIndex}
                />
            )}
            <PictureOptionList label="Hair" initialOffsetX={0}>
                <PictureOption label="Auto" {...getHairProps(undefined)}>
                    <Icon name="auto-fix" size={28} />
                </PictureOption>
                {Object.entries(LOOK_LABELS.hair).map(([hair, label]) => (
                    <PictureOption key={hair} label={label} {...getHairProps(hair)}>
                        <HairPicture hair={hair} size={PICTURE_SIZE} />
                    </PictureOption>
                ))}
            </PictureOptionList>
            {Object.entries(CHOICE_LABELS).map(([name, label]) => (
                <ChoiceRow
                    key={name}
                    label={label}
                    options={Object.entries(LOOK_LABELS[name]).map(([value, optionLabel]) => ({
                        value,
                        label: optionLabel,
                    }))}
                    value={look[name]}
                    onChange={(value) => changeLook({ [name]: value })}
                />
            ))}
            <View style={styles.switches}>
                {Object.entries(SWITCH_LABELS).map(([name, label]) => (
                    <OptionRow key={name} label={label} variant="caption">
                        <Toggle label={label} value={look[name]} onChange={(isOn) => changeLook({ [name]: isOn })} />
                    </OptionRow>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: spacing.xs },
    switches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
});
