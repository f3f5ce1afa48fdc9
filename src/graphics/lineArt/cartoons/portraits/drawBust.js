// The templates are of the right side of a child, from the base of the neck. The page's frame ends them.
import { transformLayer } from '../../../drawing/stackLayers';
import {
    addFlippedCurve,
    createLayer,
    drawSymmetricTemplate,
    drawTemplatePair,
    mirrorCurve,
    parseCurve,
    parseLines,
} from '../../layers';
import { drawBowTie } from '../people/body/necklines';
import { drawOuterwear } from '../people/body/outerwear';
import { drawCover, drawEmblem } from '../people/body/patterns';
import { listButtons } from '../people/body/torso';

const BUILD = { neckRadius: 21, shoulderX: 52, radius: 11 };
const SHOULDER = 'M23-2 C32 5 45 8 55 14';
const TORSO = `${SHOULDER} C47 34 51 60 49 170 H0`;
const BARE_ARMS = { edge: 'M22 0 C32 6 45 9 54 15 C69 25 70 50 72 170 V260 H0' };
/** Below the collar. */
const PRINT_AREA = 'M0 28 Q30 27 36 8 L55 14 C47 34 51 60 49 170 H0';
const CHEST = 'M24 26 H50 V118';
/** By the length of the sleeves. */
const TOPS = {
    long: {
        edge: `${SHOULDER} C70 24 73 50 77 170 V260 H0`,
        seams: 'M55 14 C47 34 51 60 49 170 V260',
    },
    short: {
        edge: `${SHOULDER} C68 22 73 36 77 52 Q63 61 50 60 L49 260 H0`,
        seams: 'M55 14 Q47 34 50 60',
        trims: 'M49 53 Q63 54 76 45',
    },
    none: { edge: 'M23-2 Q32 4 43 8 C40 30 42 46 50 56 L49 260 H0', trims: 'M38.5 6 C35 32 38 52 50 63' },
};

const NECKLINES = { round: 'C21 12 12 18 0 18', scoop: 'L28 1.5 C29 22 16 31 0 31', open: 'Q15 12 0 23' };

const drawNeck = (neckline) => drawSymmetricTemplate({ edge: `M21-50 C17-24 17-8 23-2 ${NECKLINES[neckline]}` });

const drawShirtCollar = () => [
    drawNeck('open'),
    ...drawTemplatePair({ edge: 'M19-10 Q32-2 34 7 Q29 22 18 34 L0 23 C10 14 20 4 19-10' }),
];

const COLLARS = {
    none: () => [drawSymmetricTemplate({ edge: 'M23-2 L32.5 3.7 C34 26 18 36 0 36' }), drawNeck('scoop')],
    band: () => [
        drawSymmetricTemplate({
            edge: 'M23-3 L31 2.5 C28 18 15 26 0 26',
            trims: 'M20 7 L28 11.5 M16 12.5 L21.5 19 M10 16 L13.5 24 M3.4 17.5 L4.5 26',
        }),
        drawNeck('round'),
    ],
    round: () => [
        drawNeck('round'),
        ...drawTemplatePair({ edge: 'M22-4 C48 2 40 36 15 36 Q3 34 0 18 C12 18 21 12 22-4' }),
    ],
    pointed: drawShirtCollar,
    bowTie: () => [...drawShirtCollar(), ...drawBowTie(27)],
    hood: () => [
        ...drawTemplatePair({ edge: 'M11 24 Q9 40 11 52 Q13 55 15 52 Q13 40 15 22' }),
        drawNeck('open'),
        ...drawTemplatePair({
            edge: 'M18-20 C34-24 50-8 50 6 C42 18 20 28 0 32 V23 C12 14 21 2 18-20',
            folds: 'M28-14 C38-2 26 16 10 24',
        }),
    ],
};

const isWoven = (pattern) => pattern === 'stripes' || pattern === 'checks';

/** Returns the lines of the buttons or the print on the top with `contour`. */
function decorateTop(contour, { collar, pattern, outerwear }) {
    if (collar === 'pointed' || collar === 'bowTie') {
        return listButtons(150, BUILD);
    }
    if (pattern === 'star' || pattern === 'heart') {
        return collar === 'band' && !outerwear ? drawEmblem(pattern, mirrorCurve(parseCurve(CHEST)), BUILD).trims : [];
    }
    return (
        drawCover(pattern, isWoven(pattern) ? contour : mirrorCurve(parseCurve(PRINT_AREA)), BUILD.radius)?.trims ?? []
    );
}

/** Returns the Layers of the neck and the shoulders in an `outfit`, from back to front. */
export function drawBust(outfit, scale) {
    const { sleeves, outerwear, collar, pattern } = outfit;
    const { edge, ...paths } = TOPS[sleeves];
    const contour = mirrorCurve(parseCurve(edge));
    const { seams, trims: hems = [] } = parseLines(paths, addFlippedCurve);
    const trims = [...(isWoven(pattern) ? [] : hems), ...decorateTop(contour, outfit)];
    return [
        ...(sleeves === 'long' ? [] : [drawSymmetricTemplate(BARE_ARMS)]),
        createLayer(contour, { seams, trims }),
        ...(outerwear && outerwear !== 'hoodie' ? drawOuterwear(outerwear, parseCurve(TORSO), BUILD) : []),
        ...COLLARS[collar](),
    ].map((layer) => transformLayer(layer, { scale }));
}
