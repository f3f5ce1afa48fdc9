import { z } from 'zod';

export const MAX_TITLE_LENGTH = 60;

export const pageSchema = z.object({
    id: z.string(),
    title: z.string(),
    source: z.enum(['photo', 'library']),
    libraryItemId: z.string().nullable(),
    lineArtPath: z.string(),
    colorLayerPath: z.string().nullable(),
    thumbPath: z.string(),
    filter: z.object({
        preset: z.enum(['simple', 'standard', 'detailed', 'custom']),
        threshold: z.number(),
        thickness: z.number(),
        blur: z.number(),
        invert: z.boolean(),
    }),
    status: z.enum(['draft', 'finished']),
    createdAt: z.string(),
    updatedAt: z.string(),
    finishedAt: z.string().nullable(),
});

/** ISO timestamps in UTC sort as strings. */
export function sortNewestFirst(pages) {
    return [...pages].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}
