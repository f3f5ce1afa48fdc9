import { z } from 'zod';
import { ALL_TOOLS } from './editTools';
import { FILTER_PRESETS, FILTER_RANGES } from './filterPresets';
import { LOOK_LABELS, LOOK_SWITCH_LABELS } from './looks';

const pointsSchema = z.array(z.object({ x: z.number(), y: z.number() })).min(1);
const boundsSchema = z.object({ left: z.number(), top: z.number(), right: z.number(), bottom: z.number() });
const quarterTurnsSchema = z.int().min(0).max(3);
const slidersSchema = z.object(
    Object.fromEntries(
        Object.entries(FILTER_RANGES).map(([name, { minimum, maximum }]) => [name, z.int().min(minimum).max(maximum)]),
    ),
);
const lookSchema = z
    .object({
        ...Object.fromEntries(Object.entries(LOOK_LABELS).map(([name, labels]) => [name, z.enum(Object.keys(labels))])),
        ...Object.fromEntries(Object.keys(LOOK_SWITCH_LABELS).map((name) => [name, z.boolean()])),
    })
    .partial();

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
    isTraced: z.boolean().default(false),
    looks: z.array(lookSchema).default([]),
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
