import { z } from 'zod';

export const MAX_TITLE_LENGTH = 60;

/** The fields of a page that hold a file's path, with the end of that file's name. */
export const PAGE_FILE_NAMES = {
    lineArtPath: 'lines.json',
    colorLayerPath: 'color.png',
    thumbPath: 'thumbnail.png',
    photoPath: 'photo.jpg',
    recipePath: 'recipe.json',
};

const pageSchema = z.object({
    id: z.string(),
    title: z.string(),
    source: z.enum(['photo', 'library', 'daily']),
    libraryItemId: z.string().nullable(),
    lineArtPath: z.string(),
    colorLayerPath: z.string().nullable(),
    thumbPath: z.string(),
    photoPath: z.string().nullable(),
    recipePath: z.string().nullable(),
    // The SHA-256 of each file, by path field.
    checksums: z.record(z.string(), z.string()),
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

export const pageRecordType = {
    schema: pageSchema,
    migrations: [(page) => ({ ...page, photoPath: null, recipePath: null, checksums: {} })],
};

/** The path fields for which `page` has a file. */
export function listFileFields(page) {
    return Object.keys(PAGE_FILE_NAMES).filter((field) => page[field] !== null);
}

/** ISO timestamps in UTC sort as strings. */
export function sortNewestFirst(pages) {
    return [...pages].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}
