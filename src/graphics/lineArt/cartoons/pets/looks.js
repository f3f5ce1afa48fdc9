// Applies the looks of utilities/create/looks.js, which the user chooses, over what was read from the photo.

/** Returns a `pet` with the posture, the pattern, the collar and the tongue of its `look`. */
export function applyPetLook(pet, look) {
    const { posture = pet.posture, pattern = pet.pattern, hasCollar = pet.hasCollar, isPanting = pet.isPanting } = look;
    const plainFace = pet.face === 'stripes' ? 'plain' : pet.face;
    const isTabby = pet.isCat && ['stripes', 'spots'].includes(pattern);
    return {
        ...pet,
        posture,
        pattern,
        hasCollar,
        isPanting: isPanting && !pet.isCat,
        face: isTabby ? 'stripes' : plainFace,
        look,
    };
}

/** Returns the look with which a pet is drawn. Its `breed` is undefined unless the user chose it. */
export function describePetLook({ look, isCat, posture, pattern, hasCollar, isPanting }, isPortrait) {
    return {
        kind: 'pet',
        breed: look.breed,
        ...(!isPortrait && { posture: posture === 'upright' ? 'sitting' : posture }),
        pattern,
        hasCollar,
        ...(!isCat && { isPanting }),
    };
}
