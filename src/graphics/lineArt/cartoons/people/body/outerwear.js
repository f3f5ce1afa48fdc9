// The templates are of the right side. At x = 100 lies the shoulder, and at y = 100 the hem of the shirt.
import { createEllipse, getLastPoint, positionShape } from '../../../../drawing/shapes';
import {
    addFlippedCurve,
    addMirrorImage,
    createLayer,
    createOverlay,
    drawSymmetricTemplate,
    drawTemplate,
    drawTemplatePair,
    mapLayer,
    mirrorCurve,
    parseCurve,
    parseLines,
} from '../../../layers';

const BIB_POCKET = 'M0 50 H30 V60 Q28 68 0 69';

/** Each takes the right `edge` of the shirt, which it shares, and returns its Layers and the centers of its `buttons`. */
const KINDS = {
    jacket: (edge) => ({
        layers: addMirrorImage(
            createLayer(
                [
                    ...edge.filter(({ y }) => y < 80),
                    ...parseCurve('M117 103 Q60 108 30 106 Q14 102 14 90 V56 Q34 26 38 0'),
                ],
                parseLines({ seams: 'M56 0 L74 15 L58 19 L70 24 L12 60', trims: 'M48 76 L90 75 L91 83 L49 84 Z' }),
            ),
        ),
    }),
    vest: () => ({
        layers: addMirrorImage(
            drawTemplate({
                edge: 'M42 0 L84 4 Q74 30 97 42 Q95 70 112 98 L34 110 L0 96 V46 Q34 24 42 0',
                trims: 'M42 76 L82 73 L83 79 L43 82 Z',
            }),
        ),
        buttons: [56, 71, 86].map((y) => ({ x: 13, y })),
    }),
    coat: (edge) => ({
        layers: [
            createLayer(
                mirrorCurve(edge),
                parseLines(
                    { seams: 'M9 0 V110', trims: 'M9 38 Q60 39 120 34 M9 60 Q60 61 120 56 M9 82 Q60 83 120 78' },
                    addFlippedCurve,
                ),
            ),
        ],
    }),
    hoodie: () => ({
        layers: [
            createOverlay(
                parseLines({ trims: 'M0 58 H42 Q48 72 68 75 V86 H0', seams: 'M20 14 Q26 28 22 42' }, addFlippedCurve),
            ),
        ],
    }),
    overalls: (edge) => ({
        layers: [
            createLayer(
                mirrorCurve([...parseCurve('M0 35 H60 C60 60 70 74 101 77'), ...edge.filter(({ y }) => y > 80)]),
                parseLines({ trims: BIB_POCKET }, addFlippedCurve),
            ),
            ...drawTemplatePair({ edge: 'M60 2 L88 5 L60 42 H32' }),
        ],
        buttons: [-46, 46].map((x) => ({ x, y: 41 })),
    }),
    apron: () => ({
        layers: [
            ...drawTemplatePair({ edge: 'M46 0 L64 2 L58 32 H40' }),
            drawSymmetricTemplate({
                edge: 'M0 30 H58 C60 52 72 62 94 66 Q116 110 118 150 Q60 160 0 159',
                seams: 'M0 67 H96 M0 75 H104',
                trims: 'M0 94 H56 V116 Q54 124 40 124 H0',
            }),
        ],
    }),
};

/** Returns the Layers of the `outerwear` of an outfit. `edge` is the right half of the shirt. */
export function drawOuterwear(outerwear, edge, { shoulderX, radius }) {
    const [scaleX, scaleY] = [shoulderX / 100, getLastPoint(edge).y / 100];
    const scalePoint = ({ x, y }) => ({ x: scaleX * x, y: scaleY * y });
    const { layers, buttons = [] } = KINDS[outerwear](positionShape(edge, { x: 0, y: 0 }, 1 / scaleX, 1 / scaleY));
    const buttonRadius = 2.6 + radius / 12;
    return [
        ...layers.map((layer) => mapLayer(layer, scalePoint)),
        ...buttons.map((center) =>
            createLayer(createEllipse(scalePoint(center), buttonRadius, buttonRadius, 14), { outlineKind: 'seam' }),
        ),
    ];
}
