import { StyleSheet, View } from 'react-native';
import { opacities } from '../../styles/theme';
import LoadingView from '../LoadingView';
import LetteringField from './LetteringField';
import LookControls from './LookControls';
import ScenePicker from './ScenePicker';
import StyleControls from './StyleControls';

/** The controls of one `panel` of AdjustToolbar. `draft` is a result of usePageDraft. */
export default function AdjustControls({
    panel,
    draft: { recipe, page, image },
    isDisabled,
    onUpdateRecipe,
    onShowChoices,
}) {
    const panelProps = { recipe, onUpdateRecipe };

    return (
        <View aria-disabled={isDisabled} style={isDisabled && styles.disabled}>
            {panel === 'style' && <StyleControls {...panelProps} />}
            {panel === 'look' && <LookControls {...panelProps} drawnLooks={page.looks} onShowChoices={onShowChoices} />}
            {panel === 'scene' && page && <ScenePicker {...panelProps} page={page} image={image} />}
            {panel === 'scene' && !page && <LoadingView message="Getting the scenes ready…" />}
            {panel === 'name' && <LetteringField {...panelProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    disabled: { opacity: opacities.disabled, pointerEvents: 'none' },
});
