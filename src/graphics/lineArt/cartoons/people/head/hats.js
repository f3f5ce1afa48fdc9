// Each hat returns the Layers that lie `back` of the body, `under` the face and `over` it.
import { createRange } from '../../../../../utilities/math/series';
import { createEllipse } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { closeCurve, createLayer, drawSymmetricTemplate, drawTemplate } from '../../../layers';
import { curlCurve } from '../../curls';

const drawHalves = (...templates) => templates.map(drawSymmetricTemplate);

function drawBeanie() {
    const ribs = createRange(7, 49, 14).map((x) => `M${1.06 * x}-60 L${0.96 * x}-10`);
    const bobble = createLayer(curlCurve(closeCurve(createEllipse({ x: 0, y: 0 }, 28, 28))));
    return {
        over: [
            transformLayer(bobble, { y: -94, scale: 0.45 }),
            ...drawHalves(
                {
                    edge: 'M0-86 C32-86 54-66 56-30 L0-42',
                    folds: 'M10-80 Q22-70 25-55',
                    ornaments: 'M0-68 Q30-68 52-56',
                },
                { edge: 'M0-51 Q36-50 58-36 Q62-24 56-14 Q34-31 0-32', trims: ribs.join('') },
            ),
        ],
    };
}

const HATS = {
    beanie: drawBeanie,
    cap: () => ({
        over: [
            createLayer(createEllipse({ x: 0, y: -82 }, 7, 5, 16)),
            ...drawHalves(
                { edge: 'M0-81 C36-81 60-60 56-16 L0-40', trims: 'M0-81 Q26-72 31-36' },
                { edge: 'M0-50 C30-50 52-38 61-16 Q58-12 52-16 Q30-31 0-31' },
            ),
        ],
    }),
    sunHat: () => ({
        back: drawHalves({ edge: 'M0-60 C50-60 94-40 94-16 C94 4 60 14 0 14' }),
        over: drawHalves(
            { edge: 'M0-98 C32-98 50-84 54-44 H0', seams: 'M0-72 Q32-72 54-61' },
            { edge: 'M0-60 C50-60 94-40 94-16 C76-26 40-36 0-36', ornaments: 'M0-48 Q52-48 88-26' },
        ),
    }),
    fedora: () => ({
        over: drawHalves(
            { edge: 'M0-52 Q44-54 70-50 C88-46 70-26 0-27' },
            {
                edge: 'M0-92 Q12-92 22-97 C40-96 48-72 49-47 Q28-39 0-39',
                seams: 'M0-53 Q28-53 49-61',
                folds: 'M22-90 Q27-80 25-68',
            },
        ),
    }),
    helmet: () => ({
        over: drawHalves({
            edge: 'M0-86 C42-86 68-58 62-14 Q38-32 0-32',
            seams: 'M0-41 Q40-41 64-25',
            trims: 'M0-77 Q5-77 5-70 V-56 Q5-50 0-50 M22-73 Q28-74 32-66 L35-55 Q34-47 27-51 L20-67 Q19-72 22-73',
        }),
    }),
    headWrap: () => ({
        over: [
            {
                edge: 'M-54-30 C-68-70-40-98 0-98 C40-98 68-70 54-30 L0-50',
                folds: 'M-44-70 Q-30-88-6-90 M44-70 Q30-88 8-90',
            },
            { edge: 'M54-4 Q38-32 0-38 V-74 C34-78 70-56 54-4', folds: 'M53-24 Q42-52 12-56' },
            { edge: 'M-54-4 Q-38-32 0-38 V-74 C-34-78-70-56-54-4', folds: 'M-53-24 Q-42-52-12-56' },
            { edge: 'M-10-36 Q-20-58-14-78 Q0-85 14-78 Q20-58 10-36 Q0-32-10-36', folds: 'M0-40 Q-3-60 1-76' },
        ].map(drawTemplate),
    }),
    hood: () => ({
        under: drawHalves({ edge: 'M0-86 C44-84 72-48 72-2 C72 38 40 62 0 66' }),
    }),
    veil: () => ({
        under: drawHalves({
            edge: 'M0-74 C40-74 62-46 62-6 C62 20 56 38 52 52 C70 66 76 96 76 116 C56 140 26 152 0 154',
            seams: 'M0-54 C26-54 46-40 53-14 M0 142 C26 140 56 128 77 104',
            folds: 'M50 44 Q34 68 4 72 M44 72 Q54 92 54 114 M20 84 Q26 106 24 128',
        }),
    }),
    scarf: () => ({
        under: [
            drawTemplate({
                edge: 'M10 70 L44 66 Q56 110 52 146 Q36 156 18 150 Q20 110 10 70',
                trims: 'M14 138 Q36 144 56 134',
                folds: 'M32 92 Q38 112 36 132',
            }),
            drawSymmetricTemplate({ edge: 'M0-86 C44-86 70-52 70-6 Q70 30 56 56 H0' }),
            drawTemplate({
                edge: 'M-56 34 C-74 48-66 76-40 88 C-10 102 44 96 62 68 Q70 48 56 34 Q0 62-56 34',
                folds: 'M-56 48 Q-20 80 30 68 M56 52 Q40 84-10 86 M-54 66 Q-42 78-26 82',
            }),
        ],
    }),
    bridalVeil: () => ({
        back: drawHalves({
            edge: 'M0-88 C50-90 70-56 78-14 C86 30 96 70 104 112 Q96 126 82 120 Q72 132 56 126 H0',
            folds: 'M72 10 Q80 60 82 122',
        }),
    }),
};

export const drawHat = (kind) => ({ back: [], under: [], over: [], ...HATS[kind]?.() });

export const isWrapped = (hat) => ['hood', 'scarf', 'veil'].includes(hat);

export const coversCrown = (hat) => Boolean(hat) && !isWrapped(hat) && hat !== 'bridalVeil';
