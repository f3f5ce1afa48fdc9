// The templates are from the ankle, with the toe on the right.
import { transformLayer } from '../../../../drawing/stackLayers';
import { drawSymmetricTemplate, drawTemplate } from '../../../layers';

/** The templates suit a leg of this radius. */
const LEG_RADIUS = 15;
const SHOES = {
    sneaker: {
        edge: 'M-12-2 C-17 8-19 26-11 27.5 Q12 31 29 28 C38 25 34 12 22 7 Q15 4 12-3 Q1 5-12-2',
        seams: 'M-19 17 Q8 27 36 18',
        trims: 'M26 8 Q17 13 17 22.4 M16 2 Q9 4 6 8.5 M21 5 Q14 8 11 13',
    },
    strap: {
        edge: 'M-11-2 C-14 8-17 24-10 25.5 Q12 29 26 26 C35 23 31 13 21 8 Q13 4 11-3 Q1 3-11-2',
        seams: 'M-15 8 Q-6 12-1 11 C2 21 16 20 23 8 M-1 11 L13 1 M2 16.5 L17 5',
    },
};
const SOLE = {
    edge: 'M0-33 C26-33 24 0 15 20 Q11 28 0 28',
    seams: 'M0-26 C18-26 16-2 10 15 Q7 21 0 21',
    trims: 'M0-12 H13.5 M0-3 H14 M0 9 H12',
};

/** `kind` is 'sneaker' or 'strap', or 'sole' for a foot that points at the viewer. */
export function drawShoe(kind, { toeSide, shoeAngle }, ankle, radius) {
    return transformLayer(kind === 'sole' ? drawSymmetricTemplate(SOLE) : drawTemplate(SHOES[kind]), {
        ...ankle,
        angle: -shoeAngle,
        scale: radius / LEG_RADIUS,
        isMirrored: toeSide < 0,
    });
}
