// A recipe holds every choice that turns a photo into a page.
import { z } from 'zod';
import { ALL_TOOLS, isMaskEdit } from './editTools';
import { DEFAULT_FILTER, FILTER_PRESETS, FILTER_RANGES } from './filterPresets';
import { areFramingsEqual, DEFAULT_FRAMING, isCropped } from './framing';

export const DEFAULT_RECIPE = {
    framing: DEFAULT_FRAMING,
    hasManualCrop: false,
    background: 'auto',
    filter: DEFAULT_FILTER,
    hasShading: false,
    sceneId: null,
    lettering: '',
    orientation: null,
    edits: [],
};

const pointsSchema = z.array(z.object({ x: z.number(), y: z.number() })).min(1);
const boundsSchema = z.object({ left: z.number(), top: z.number(), right: z.number(), bottom: z.number() });
const quarterTurnsSchema = z.int().min(0).max(3);
const slidersSchema = z.object(
    Object.fromEntries(
        Object.entries(FILTER_RANGES).map(([name, { minimum, maximum }]) => [name, z.int().min(minimum).max(maximum)]),
    ),
);

/** The recipe file of a saved page. `layout` describes the page that the recipe gave. */
export const storedRecipeSchema = z.object({
    schemaVersion: z.literal(1),
    hasManualCrop: z.boolean(),
    background: z.enum(['auto', 'subject', 'photo']),
    filter: slidersSchema.extend({
        preset: z.enum([...Object.keys(FILTER_PRESETS), 'custom']),
        invert: z.boolean(),
        customValues: slidersSchema.optional(),
    }),
    hasShading: z.boolean(),
    sceneId: z.string().nullable(),
    lettering: z.string(),
    orientation: z.enum(['portrait', 'landscape']).nullable(),
    edits: z.array(
        z.object({
            tool: z.enum(ALL_TOOLS),
            radius: z.number().positive(),
            points: pointsSchema,
            decorationKey: z.string().nullable(),
        }),
    ),
    layout: z.object({
        photoTransform: z.object({
            quarterTurns: quarterTurnsSchema,
            scale: z.number().positive(),
            x: z.number(),
            y: z.number(),
        }),
        frame: boundsSchema,
        subjectRegion: z.array(pointsSchema),
        decorationKey: z.string().nullable(),
    }),
});

/** Returns `recipe` itself if `framing` shows the same part of the photo, so nothing is converted again. */
export function applyFraming(recipe, framing) {
    return areFramingsEqual(recipe.framing, framing)
        ? recipe
        : { ...recipe, framing, hasManualCrop: isCropped(framing) };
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
        recipe.edits.length !== initialRecipe.edits.length ||
        recipe.edits.some((edit) => !initialRecipe.edits.includes(edit))
    );
}
