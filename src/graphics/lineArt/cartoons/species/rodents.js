import { drawSymmetricTemplate, drawTemplate, drawTemplatePair } from '../../layers';
import { drawEye } from './eye';

const HAMSTER = {
    ear: {
        edge: 'M22-150 C20-180 58-184 58-158 Q58-142 42-136',
        seams: 'M31-148 C29-170 50-172 49-157 Q48-147 40-142',
    },
    body: {
        edge: 'M0-156 C32-156 46-138 52-118 Q66-100 60-82 C84-50 76-4 30-4 H0',
        seams: `M0-110 Q8-111 6-106 Q3-102 0-102 V-98 Q7-89 14-97 M62-84 Q52-72 30-71
            M0-138 Q8-120 14-110 Q34-100 55-113 M38-44 Q44-20 28-3`,
        folds: 'M24-97 L46-100 M24-91 L44-88 M56-50 l2 12 M63-56 l2 12',
    },
    forepaw: { edge: 'M44-66 Q30-60 18-63 C4-64 4-44 18-44 Q36-40 50-48', seams: 'M8-57 H17 M8-50 H17', isOpen: true },
    foot: { edge: 'M24-6 C24-22 62-22 66-7 Q66 0 56 0 H32 Q24 0 24-6', seams: 'M56 0 Q57-6 53-9 M46 0 Q47-6 43-9' },
};
const GUINEA_PIG = [
    // The far ear and paw, the body, the near ear and the near paws
    { edge: 'M60-112 C66-132 92-126 84-102' },
    { edge: 'M52-24 H70 C86-18 88-3 74-3 H58', seams: 'M76-3 Q77-8 73-11' },
    {
        edge: 'M-60-10 C-122-14-118-112-40-116 Q0-118 24-114 C64-126 98-100 114-66 Q120-44 92-34 Q76-28 66-24 Q40-6-60-10',
        seams: 'M-34-118 C-14-90-50-50-26-8 M18-116 C-6-84 14-40 56-18 M114-67 Q102-66 103-61 Q106-55 115-55 M111-55 Q108-42 92-47',
        folds: 'M92-60 L72-58 M91-55 L73-48 M-62-92 l-12 8 M-70-72 l-12 8 M-54-64 l-12 8 M-6-52 l-12 6',
    },
    { edge: 'M50-104 C40-130 10-120 16-96 Q24-82 46-92', seams: 'M43-101 C36-116 22-110 26-98', isOpen: true },
    {
        edge: 'M24-26 Q24 0 36 0 H50 C62 0 60-14 46-16 L47-26',
        seams: 'M50 0 Q51-5 47-8 M41 0 Q42-5 39-8',
        isOpen: true,
    },
    {
        edge: 'M-78-24 Q-80 0-64 0 H-42 C-28 0-32-15-48-16 Q-40-28-46-42',
        seams: 'M-42 0 Q-41-5-45-8 M-51 0 Q-50-5-53-8',
        isOpen: true,
    },
];

export function drawHamster() {
    const drawPair = (name) => drawTemplatePair(HAMSTER[name]);
    return [
        ...drawPair('ear'),
        drawSymmetricTemplate(HAMSTER.body),
        ...['forepaw', 'foot'].flatMap(drawPair),
        ...[-24, 24].map((x) => drawEye(x, -122, 7)),
    ];
}

export const drawGuineaPig = () => [...GUINEA_PIG.map(drawTemplate), drawEye(74, -82, 7)];
