import { colors } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import Button from '../Button';
import IconButton from '../IconButton';

/** For a Header's `action`. In a narrow window the label would run into the title. */
export default function HandToChildButton({ onPress }) {
    const { isLandscape, isNarrow } = useWindowLayout();
    const buttonProps = { label: 'Hand to a child', onPress };

    if (isNarrow) {
        return <IconButton icon="teddy-bear" color={colors.onPrimary} {...buttonProps} />;
    }
    return <Button variant="header" isCompact icon={isLandscape && 'teddy-bear'} {...buttonProps} />;
}
