import { useWindowLayout } from '../../styles/useWindowLayout';
import Button from '../Button';

/** For a Header's `action`. */
export default function HandToChildButton({ onPress }) {
    const { isNarrow } = useWindowLayout();
    return (
        <Button variant="header" isCompact icon={!isNarrow && 'teddy-bear'} label="Hand to a child" onPress={onPress} />
    );
}
