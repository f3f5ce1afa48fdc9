import { LIBRARY_ITEMS } from '../../../assets/library';

export const CATEGORY_LABELS = {
    all: `All ${LIBRARY_ITEMS.length}`,
    intricate: 'Intricate',
    letters: 'Letters',
    animals: 'Animals',
    characters: 'Characters',
    food: 'Food',
    nature: 'Nature',
    objects: 'Objects',
    vehicles: 'Vehicles',
};

/** `category` is a key of CATEGORY_LABELS. Intricate pages also belong to one of the other categories. */
export function listLibraryItems(category) {
    if (category === 'intricate') {
        return LIBRARY_ITEMS.filter(({ isIntricate }) => isIntricate);
    }
    return LIBRARY_ITEMS.filter((item) => category === 'all' || item.category === category);
}

export function getLibraryItem(itemId) {
    return LIBRARY_ITEMS.find(({ id }) => id === itemId);
}
