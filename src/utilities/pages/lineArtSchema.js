import { z } from 'zod';

const MAX_COORDINATE = 100_000;

// The lookaheads keep one number from matching as two.
const NUMBER = String.raw`[ ,]?-?(?:\d{0,5}\.\d+|\d{1,5}(?!\.))(?!\d)`;
const ARGUMENT_COUNTS = { HV: 1, MLT: 2, SQ: 4, C: 6, A: 7 };
const SEGMENT_PATTERN = new RegExp(
    Object.entries(ARGUMENT_COUNTS)
        .map(([commands, argumentCount]) => `[${commands}](?:${NUMBER.repeat(argumentCount)})+ ?`)
        .concat('Z ?')
        .join('|'),
    'giy',
);

const pathSchema = z
    .string()
    .regex(/^(M|$)/i)
    .refine((path) => path.replace(SEGMENT_PATTERN, '') === '', 'Expected SVG path data');
const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
const lengthSchema = coordinateSchema.min(0);

/** Admits only numbers, path data and base64, so that a LineArt can be written into an SVG or a PDF as it is. */
export const lineArtSchema = z.object({
    width: lengthSchema.min(1),
    height: lengthSchema.min(1),
    strokes: z.array(z.object({ path: pathSchema, width: lengthSchema })),
    fills: z.array(pathSchema),
    shading: z
        .object({
            jpeg: z.base64(),
            rect: z.object({ x: coordinateSchema, y: coordinateSchema, width: lengthSchema, height: lengthSchema }),
            clipPath: pathSchema,
        })
        .nullish(),
});
