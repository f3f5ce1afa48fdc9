// Applies the looks of utilities/create/looks.js, which the user chooses, over what was read from the photo.
import { SPECIES } from '../species';

/** Look does not tell these postures from their views from the side. */
const LOOK_POSTURES = { upright: 'sitting', trotting: 'running' };

function choosePattern(pet, look) {
    const { hasPatches = pet.pattern === 'patches', pattern = pet.pattern } = look;
    const speciesPattern = hasPatches ? 'patches' : 'plain';
    return pet.species ? speciesPattern : pattern;
}

/** Returns a `pet` with the posture, the pattern, the collar, the ball, the horns and the tongue of its `look`. */
export function applyPetLook(pet, look) {
    const { posture = pet.posture, hasCollar = pet.hasCollar, isPanting = pet.isPanting } = look;
    const pattern = choosePattern(pet, look);
    const plainFace = pet.face === 'stripes' ? 'plain' : pet.face;
    const isTabby = pet.isCat && ['stripes', 'spots'].includes(pattern);
    return {
        ...pet,
        posture,
        pattern,
        hasCollar,
        hasBall: look.hasBall ?? pet.hasBall,
        hasHorns: look.hasHorns ?? pet.hasHorns,
        isPanting: isPanting && !pet.isCat && posture !== 'sleeping',
        face: isTabby ? 'stripes' : plainFace,
        look,
    };
}

function describeSpeciesLook({ species, pattern, hasHorns }) {
    const { canHavePatches, canHaveHorns } = SPECIES[species];
    return {
        ...(canHavePatches && { hasPatches: pattern === 'patches' }),
        ...(canHaveHorns && { hasHorns: Boolean(hasHorns) }),
    };
}

/** Returns the look with which a pet is drawn. Its `breed` is undefined unless the user chose it. */
export function describePetLook(pet, isPortrait) {
    const { look, isCat, posture, pattern, hasCollar, hasBall, isPanting } = pet;
    const isAsleep = posture === 'sleeping';
    if (pet.species) {
        return { kind: 'pet', breed: look.breed, ...describeSpeciesLook(pet) };
    }
    return {
        kind: 'pet',
        breed: look.breed,
        ...(!isPortrait && { posture: LOOK_POSTURES[posture] ?? posture, hasBall }),
        pattern,
        ...(!isAsleep && { hasCollar }),
        ...(!isAsleep && !isCat && { isPanting }),
    };
}
