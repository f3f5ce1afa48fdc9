import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../useAction';
import { useStores } from '../useStores';
import { useTrialImages } from './useTrialImages';

/** Returns the props of TrialOfferDialog while a trial page waits for this subscriber, and otherwise null. */
export function useTrialOffer() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { pages, trialPage } = useStores();
    const images = useTrialImages();
    const [isPostponed, setIsPostponed] = useState(false);

    const [chooseAction, { variables: actionName, isPending, isError }] = useAction(async (name) => {
        const { page, exportPage, removePage } = trialPage.getState();
        if (name !== 'discard') {
            // The page keeps its id, so repeating an interrupted import adds no second copy.
            await pages.getState().importPage(await exportPage());
        }
        await removePage();
        if (name === 'color') {
            navigation.navigate('Canvas', { pageId: page.id });
        }
    });

    if (!images || !isFocused || isPostponed) {
        return null;
    }
    return {
        images,
        runningAction: isPending ? actionName : null,
        hasFailed: isError,
        onChoose: chooseAction,
        onDismiss: () => setIsPostponed(true),
    };
}
