import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { LOOK_LABELS, LOOK_SWITCH_LABELS, updateLook } from '../../utilities/create/looks';
import Icon from '../Icon';
import OptionRow from '../OptionRow';
import SegmentedControl from '../SegmentedControl';
import Toggle from '../Toggle';
import ActivityPicture from './ActivityPicture';
import AddMemberButton from './AddMemberButton';
import BreedPicture from './BreedPicture';
import HairPicture from './HairPicture';
import PictureOption from './PictureOption';
import PictureOptionList from './PictureOptionList';

const PICTURE_SIZE = { width: 56, height: 56 };
const OPTION_STEP = PICTURE_SIZE.width + spacing.md;
const MAX_MEMBER_COUNT = 6;
/**
 * The controls of each kind of look are split into `sections`, of which one shows. Each has a field that is `pictured`,
 * the labels of its other choices, and its switches.
 */
const KINDS = {
    person: {
        noun: 'Person',
        sections: [
            {
                label: 'Head',
                pictured: { name: 'hair', label: 'Hair', Picture: HairPicture },
                choiceLabels: { age: 'Age' },
                switchNames: ['isPortrait', 'hasHat', 'hasGlasses'],
            },
            {
                label: 'Body',
                pictured: { name: 'activity', label: 'Activity', Picture: ActivityPicture },
                choiceLabels: { legwear: 'Wears' },
                switchNames: ['isPortrait', 'hasProp', 'isShown'],
            },
        ],
    },
    pet: {
        noun: 'Pet',
        sections: [
            {
                pictured: { name: 'breed', label: 'Breed', Picture: BreedPicture },
                choiceLabels: { posture: 'Pose', pattern: 'Coat' },
                switchNames: ['hasCollar', 'isPanting', 'hasBall', 'hasPatches', 'hasHorns', 'isShown'],
            },
        ],
    },
};

/** Each kind is numbered from the left, and is named only beside the other kind. */
function listMemberOptions(looks) {
    return looks.map((look, index) => {
        const peers = looks.filter(({ kind }) => kind === look.kind);
        const number = String(peers.indexOf(look) + 1);
        const { noun } = KINDS[look.kind];
        const isNamed = look.kind === 'pet' && peers.length < looks.length;
        return { value: index, label: peers.length === 1 ? noun : isNamed ? `${noun} ${number}` : number };
    });
}

function ChoiceRow({ label, ...controlProps }) {
    return (
        <OptionRow label={label} variant="caption">
            <SegmentedControl label={label} {...controlProps} />
        </OptionRow>
    );
}

function PictureChoice({ name, label, Picture, value, onChange }) {
    const selectedIndex = Object.keys(LOOK_LABELS[name]).indexOf(value);
    const getOptionProps = (key) => ({ size: PICTURE_SIZE, isSelected: key === value, onPress: () => onChange(key) });
    return (
        <PictureOptionList label={label} initialOffsetX={Math.max(0, selectedIndex - 1) * OPTION_STEP}>
            <PictureOption label="Auto" {...getOptionProps(undefined)}>
                <Icon name="auto-fix" size={28} />
            </PictureOption>
            {Object.entries(LOOK_LABELS[name]).map(([key, optionLabel]) => (
                <PictureOption key={key} label={optionLabel} {...getOptionProps(key)}>
                    <Picture name={key} size={PICTURE_SIZE} />
                </PictureOption>
            ))}
        </PictureOptionList>
    );
}

/** Corrects the cartoon people and pets of a page, who are drawn with `drawnLooks`. */
export default function LookControls({ recipe, drawnLooks, onUpdateRecipe, onShowChoices }) {
    const [selectedIndex, setSelectedIndex] = useState(0);
    const [sectionIndex, setSectionIndex] = useState(0);
    const memberIndex = Math.min(selectedIndex, drawnLooks.length - 1);
    const drawnLook = drawnLooks[memberIndex];
    // A choice shows at once, before its page is drawn.
    const look = {
        ...drawnLook,
        ...recipe.looks[memberIndex],
        isPortrait: recipe.looks[0]?.isPortrait ?? drawnLook.isPortrait,
    };
    const changeLook = (changes) => onUpdateRecipe(({ looks }) => ({ looks: updateLook(looks, memberIndex, changes) }));
    const { sections } = KINDS[look.kind];
    const { pictured, choiceLabels, switchNames } = sections[sectionIndex] ?? sections[0];
    const choices = Object.entries(choiceLabels).filter(([name]) => name in drawnLook);
    const switches = switchNames.filter((name) => name in drawnLook).map((name) => [name, LOOK_SWITCH_LABELS[name]]);
    const canAddMember = switchNames.includes('isShown') && drawnLooks.length < MAX_MEMBER_COUNT;

    function addMember(addedKind) {
        onUpdateRecipe(({ looks }) => ({ looks: updateLook(looks, drawnLooks.length, { addedKind }) }));
        setSelectedIndex(drawnLooks.length);
        setSectionIndex(0);
    }

    return (
        <View style={styles.controls}>
            {drawnLooks.length > 1 && (
                <ChoiceRow
                    label="Who"
                    options={listMemberOptions(drawnLooks)}
                    value={memberIndex}
                    onChange={setSelectedIndex}
                />
            )}
            {sections.length > 1 && (
                <ChoiceRow
                    label="Change"
                    options={sections.map(({ label }, value) => ({ value, label }))}
                    value={sectionIndex}
                    onChange={setSectionIndex}
                />
            )}
            <PictureChoice
                key={`${memberIndex} ${pictured.name}`}
                {...pictured}
                value={look[pictured.name]}
                onChange={(value) => changeLook({ [pictured.name]: value })}
            />
            {choices.map(([name, label]) => (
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
                {switches.map(([name, label]) => (
                    <OptionRow key={name} label={label} variant="caption">
                        <Toggle label={label} value={look[name]} onChange={(isOn) => changeLook({ [name]: isOn })} />
                    </OptionRow>
                ))}
                {canAddMember && <AddMemberButton onShowChoices={onShowChoices} onAdd={addMember} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: spacing.xs },
    switches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
});
