/** Returns the kind of the animal if the page shows only that one, or else null. */
export const getLoneKind = ({ animals, pets, faces, hasBackground }) =>
    !hasBackground && faces.length + pets.length === 0 && animals.length === 1 ? animals[0].kind : null;
