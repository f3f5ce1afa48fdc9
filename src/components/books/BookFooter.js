import { StyleSheet, View } from 'react-native';
import { sizes } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';
import Button from '../Button';
import CancellableProgress from '../CancellableProgress';
import ToolbarButton from '../create/ToolbarButton';

/** The selected page's actions, the photo queue's progress or the main button. */
export default function BookFooter({ pageActions, queue, isEmpty, onPrint }) {
    if (pageActions) {
        const buttons = [
            { label: 'Earlier', icon: 'arrow-left', onPress: pageActions.onMoveEarlier },
            { label: 'Later', icon: 'arrow-right', onPress: pageActions.onMoveLater },
            { label: 'Adjust', icon: 'tune-variant', onPress: pageActions.onAdjust },
            { label: 'Remove', icon: 'minus-circle-outline', onPress: pageActions.onRemove },
            { label: 'Done', icon: 'check', onPress: pageActions.onDone, isSelected: true },
        ];
        return (
            <View style={styles.toolbar}>
                {buttons.map((button) => (
                    <ToolbarButton key={button.label} {...button} isDisabled={!button.onPress} />
                ))}
            </View>
        );
    }
    if (queue.isPending) {
        const waitingCount = queue.waitingPhotos.length;
        const label = waitingCount > 0 ? `${formatCount(waitingCount, 'page')} left to draw…` : 'Getting your photos…';
        return <CancellableProgress label={label} progress={queue.progress} onCancel={queue.cancelAction} />;
    }
    return <Button icon="printer" label="Print book" isDisabled={isEmpty} onPress={onPrint} />;
}

const styles = StyleSheet.create({
    toolbar: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center' },
});
