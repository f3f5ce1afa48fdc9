// A recipe holds every choice that turns a photo into a page.
import { isMaskEdit } from './editTools';
import { DEFAULT_FILTER } from './filterPresets';
import { areFramingsEqual, DEFAULT_FRAMING, isCropped } from './framing';

export const DEFAULT_RECIPE = {
    framing: DEFAULT_FRAMING,
    hasManualCrop: false,
    background: 'auto',
    filter: DEFAULT_FILTER,
    hasShading: false,
    isTraced: false,
    looks: [],
    sceneId: null,
    lettering: '',
    orientation: null,
    edits: [],
};

/**
 * Returns `recipe` itself if `framing` shows the same part of the photo, so nothing is converted again. Another part can
 * show other people, so it starts without looks.
 */
export function applyFraming(recipe, framing) {
    return areFramingsEqual(recipe.framing, framing)
        ? recipe
        : { ...recipe, framing, hasManualCrop: isCropped(framing), looks: DEFAULT_RECIPE.looks };
}

/** `choice` is 'none', 'photo' or a scene's id. */
export function applySceneChoice(recipe, choice) {
    if (choice === 'none' || choice === 'photo') {
        return { ...recipe, sceneId: null, background: choice === 'none' ? 'subject' : 'photo' };
    }
    return { ...recipe, sceneId: choice, background: recipe.background === 'photo' ? 'auto' : recipe.background };
}

/** A mask edit would have no visible effect on the whole photo, so it ends that choice. */
export function addEdit(recipe, edit) {
    const background = isMaskEdit(edit) && recipe.background === 'photo' ? 'auto' : recipe.background;
    return { ...recipe, background, edits: [...recipe.edits, edit] };
}

export function removeEdit(recipe, edit) {
    return { ...recipe, edits: recipe.edits.filter((otherEdit) => otherEdit !== edit) };
}

/** True if `recipe` has changes that take more than a tap to make again. */
export function hasUnsavedWork(recipe, initialRecipe) {
    return (
        !areFramingsEqual(recipe.framing, initialRecipe.framing) ||
        recipe.lettering !== initialRecipe.lettering ||
        recipe.looks !== initialRecipe.looks ||
        recipe.edits.length !== initialRecipe.edits.length ||
        recipe.edits.some((edit) => !initialRecipe.edits.includes(edit))
    );
}
