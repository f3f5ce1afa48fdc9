import Card from '../Card';
import ListRow from '../ListRow';

/** The ways to start an empty book. `choices` are those of useChoiceSheet, each with a `description`. */
export default function PageSources({ choices }) {
    return (
        <Card isList>
            {choices.map(({ label, description, icon, onSelect }, index) => (
                <ListRow
                    key={label}
                    icon={icon}
                    title={label}
                    subtitle={description}
                    hasDivider={index > 0}
                    onPress={onSelect}
                />
            ))}
        </Card>
    );
}
