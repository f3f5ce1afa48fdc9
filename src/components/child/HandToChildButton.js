import { useWindowLayout } from '../../styles/useWindowLayout';
import Button from '../Button';

/** For a Header's `action`. */
export default function HandToChildButton({ onPress }) {
    const { isLandscape } = useWindowLayout();
    return (
        <Button
            variant="header"
            isCompact
            icon={isLandscape && 'teddy-bear'}
            label="Hand to a child"
            onPress={onPress}
        />
    );
}
