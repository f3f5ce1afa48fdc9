import { useState } from 'react';
import { useBackHandler } from '../useBackHandler';

/** Multi-select state for a grid. `selectedIds` keeps the order of selection. */
export function useSelection() {
    const [selectedIds, setSelectedIds] = useState(null);
    const isSelecting = selectedIds !== null;
    const stopSelecting = () => setSelectedIds(null);
    useBackHandler(isSelecting, stopSelecting);

    return {
        isSelecting,
        selectedIds: selectedIds ?? [],
        stopSelecting,
        selectIds: (ids) => setSelectedIds((currentIds) => [...new Set([...(currentIds ?? []), ...ids])]),
        toggleId: (id) =>
            setSelectedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id])),
    };
}
