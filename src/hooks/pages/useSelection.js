import { useEffect, useState } from 'react';
import { toggleValue } from '../../utilities/toggleValue';
import { useBackHandler } from '../useBackHandler';
import { useStores } from '../useStores';

/** Multi-select state for a grid. `selectedIds` keeps the order of selection. Sending a print job ends it. */
export function useSelection() {
    const [selectedIds, setSelectedIds] = useState(null);
    const isSelecting = selectedIds !== null;
    const stopSelecting = () => setSelectedIds(null);
    useBackHandler(isSelecting, stopSelecting);

    const { printSettings } = useStores();
    useEffect(
        () =>
            printSettings.subscribe((state, previousState) => {
                if (state.sentJobCount > previousState.sentJobCount) {
                    setSelectedIds(null);
                }
            }),
        [printSettings],
    );

    return {
        isSelecting,
        selectedIds: selectedIds ?? [],
        stopSelecting,
        selectIds: (ids) => setSelectedIds((currentIds) => [...new Set([...(currentIds ?? []), ...ids])]),
        toggleId: (id) => setSelectedIds((ids) => toggleValue(ids, id)),
    };
}
