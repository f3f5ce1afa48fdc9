import { LOOK_LABELS } from '../../utilities/create/looks';
import Button from '../Button';

const ICON_NAMES = { person: 'account-plus-outline', pet: 'paw' };

/** Asks whom to add to a cartoon, and calls `onAdd(kind)`. `onShowChoices` is a result of useChoiceSheet. */
export default function AddMemberButton({ onShowChoices, onAdd }) {
    const choices = Object.entries(LOOK_LABELS.addedKind).map(([kind, label]) => ({
        label,
        icon: ICON_NAMES[kind],
        onSelect: () => onAdd(kind),
    }));
    return (
        <Button
            variant="text"
            isCompact
            icon="plus"
            label="Add someone"
            onPress={() => onShowChoices('Who is missing?', choices)}
        />
    );
}
