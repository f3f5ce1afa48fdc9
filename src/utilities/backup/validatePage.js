import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { storedRecipeSchema } from '../create/storedRecipeSchema';
import { DamagedDataError } from '../damagedDataError';
import { readJpegSize } from '../pages/jpegFile';
import { lineArtSchema } from '../pages/lineArtSchema';
import { MAX_TITLE_LENGTH } from '../pages/pageSchema';
import { readPngSize } from '../pages/pngFile';
import { parseJson } from '../parseJson';

// A small file can declare a bitmap that exhausts the memory when it is decoded.
const MAX_IMAGE_EDGE = 4096;
// Characters that XML forbids or that break a line: controls, unpaired surrogates and noncharacters.
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu;

const edgeSchema = z.int().min(1).max(MAX_IMAGE_EDGE);
const imageSizeSchema = z.object({ width: edgeSchema, height: edgeSchema });
// Timestamps are compared as strings, which needs the precision of Date#toISOString.
const timestampSchema = z.iso.datetime({ precision: 3 });
const fieldsSchema = z.object({
    libraryItemId: z.string().max(100).nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    finishedAt: timestampSchema.nullable(),
});

const validatePng = (bytes) => imageSizeSchema.parse(readPngSize(bytes));
const validateJpeg = (bytes) => imageSizeSchema.parse(readJpegSize(bytes));

function validateLineArt(bytes) {
    // Line art is ASCII, and decoding it as Latin-1 avoids Expo's TextDecoder, which is written in JavaScript.
    const isLatin1 = true;
    const { shading } = lineArtSchema.parse(parseJson(strFromU8(bytes, isLatin1)));
    if (shading) {
        validateJpeg(Uint8Array.from(atob(shading.jpeg), (character) => character.charCodeAt(0)));
    }
}

const FILE_VALIDATORS = {
    lineArtPath: validateLineArt,
    colorLayerPath: validatePng,
    thumbPath: validatePng,
    photoPath: validateJpeg,
    recipePath: (bytes) => storedRecipeSchema.parse(parseJson(strFromU8(bytes))),
};

/** Throws a DamagedDataError unless the app can safely use `page` and its `files` (bytes by path field). */
export function validatePage(page, files) {
    try {
        fieldsSchema.parse(page);
        Object.entries(files).forEach(([field, bytes]) => FILE_VALIDATORS[field](bytes));
    } catch (cause) {
        throw new DamagedDataError(`Page ${page.id} has an invalid field or file`, { cause });
    }
}

/** Returns `title` as one printable line of at most MAX_TITLE_LENGTH characters. */
export function sanitizeTitle(title) {
    return title.slice(0, MAX_TITLE_LENGTH).replace(UNPRINTABLE_CHARACTERS, ' ').trim() || 'Untitled';
}
