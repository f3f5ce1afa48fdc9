import { LIBRARY_ITEMS } from '../../../assets/library';

export const CATEGORY_LABELS = {
    all: `All ${LIBRARY_ITEMS.length}`,
    letters: 'Letters',
    animals: 'Animals',
    characters: 'Characters',
    food: 'Food',
    nature: 'Nature',
    objects: 'Objects',
    vehicles: 'Vehicles',
};

export function listLibraryItems(category) {
    return LIBRARY_ITEMS.filter((item) => category === 'all' || item.category === category);
}

export function getLibraryItem(itemId) {
    return LIBRARY_ITEMS.find(({ id }) => id === itemId);
}
