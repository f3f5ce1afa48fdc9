import { useChoiceSheet } from '../../hooks/useChoiceSheet';
import { LOOK_LABELS } from '../../utilities/create/looks';
import Button from '../Button';

const ICON_NAMES = { person: 'account-plus-outline', pet: 'paw' };

/** Asks whom to add to a cartoon, and calls `onAdd(kind)`. */
export default function AddMemberButton({ onAdd }) {
    const showChoices = useChoiceSheet();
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
            onPress={() => showChoices('Who is missing?', choices)}
        />
    );
}
