import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { eraseLines } from '../../graphics/lineArt/eraseLines';
import { addFrame } from '../../graphics/lineArt/pageFrame';
import { needsClearSubjectHint } from '../../utilities/create/clearSubject';
import { DEFAULT_FILTER } from '../../utilities/create/filterPresets';
import { DEFAULT_FRAMING } from '../../utilities/create/framing';
import { CREATE_PAGE_FAILURE, useCreatePage } from '../pages/useCreatePage';
import { useAction } from '../useAction';
import { useConversion } from './useConversion';
import { useDecodedPhoto } from './useDecodedPhoto';

const finishLineArt = ({ lineArt }, erasures) => addFrame(eraseLines(lineArt, erasures));

/** The unsaved page made from `photo`: its framing, filter and erasures, and the line art that they give. */
export function usePageDraft(photo) {
    const navigation = useNavigation();
    const createPage = useCreatePage();
    const { status, image } = useDecodedPhoto(photo);
    const [framing, setFraming] = useState(DEFAULT_FRAMING);
    const [filter, setFilter] = useState(DEFAULT_FILTER);
    const [erasures, setErasures] = useState([]);
    const { result, progress, hasFailed, retryConversion, waitForResult } = useConversion(image, framing, filter);
    const lineArt = useMemo(() => result && finishLineArt(result, erasures), [result, erasures]);

    const [savePage, { isPending: isSaving }] = useAction(
        async () => {
            const finalResult = await waitForResult();
            // The result is null when the user has left the screen in the meantime.
            if (!finalResult) {
                return;
            }
            const page = await createPage({
                title: `Photo, ${dayjs().format('MMM D')}`,
                source: 'photo',
                filter,
                lineArt: finishLineArt(finalResult, erasures),
            });
            const [tabsRoute] = navigation.getState().routes;
            navigation.reset({ index: 1, routes: [tabsRoute, { name: 'Canvas', params: { pageId: page.id } }] });
        },
        { failureMessage: CREATE_PAGE_FAILURE },
    );

    // Erasures are positions on one framing's line art.
    function changeFraming(nextFraming) {
        if (nextFraming !== framing) {
            setFraming(nextFraming);
            setErasures([]);
        }
    }

    return {
        status: hasFailed ? 'unconvertible' : status,
        image,
        lineArt,
        progress,
        retryConversion,
        needsHint: result !== null && needsClearSubjectHint(result.edgeRatio),
        framing,
        changeFraming,
        filter,
        setFilter,
        erasures,
        setErasures,
        savePage,
        isSaving,
    };
}
