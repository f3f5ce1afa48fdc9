import { addFlippedCurve, createOverlay, parseLines } from '../../../layers';

/** The lines of the right side. The mouth is drawn inside them. */
const BEARDS = {
    stubble: { trims: 'M41 20 l-1 2.4 M36 28 l-1 2.4 M29 34 l-.8 2.4 M21 39.5 l-.6 2.4 M12 42.5 l-.3 2.4 M4 44 v2.4' },
    moustache: { seams: 'M0 20 C8 17 18 19 23 28 Q12 24 0 25.5' },
    goatee: { seams: 'M0 21 C10 18 22 19 23 30 Q23 40 19 47', folds: 'M11 41 L9 47' },
    full: {
        seams: 'M0 21 C8 18 17 18 23 23 C34 24 45 16 50 3',
        folds: 'M43 19 Q42 26 38 31 M33 28 Q32 34 28 39 M22 35 Q21 40 18 44 M8 42 L7 47',
    },
};

export const drawBeard = (beard) => createOverlay(parseLines(BEARDS[beard], addFlippedCurve));
