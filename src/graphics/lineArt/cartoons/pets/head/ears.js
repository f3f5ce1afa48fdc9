// The templates are of the right ear.
import { addMirrorImage } from '../../../layers';
import { drawFurTemplate } from '../coats';

const UPRIGHT_EARS = {
    small: { edge: 'M16-46 Q26-66 40-71 Q46-72 48-66 Q54-48 47-24', seams: 'M25-44 Q31-57 40-62 Q45-50 42-30' },
    pointed: { edge: 'M11-46 Q22-74 41-88 Q47-91 50-84 Q60-52 46-16', seams: 'M21-44 Q29-65 43-77 Q50-52 42-26' },
    tall: {
        edge: 'M11-46 Q26-84 56-101 Q63-104 66-96 M66-96 C74-66 68-34 46-12',
        seams: 'M22-43 Q34-74 58-90 C63-66 58-42 43-26',
    },
    round: {
        edge: 'M13-44 C16-76 34-103 53-102 C76-99 74-48 48-16',
        seams: 'M23-42 C26-68 38-92 52-92 C66-89 62-52 44-28',
    },
    wide: {
        edge: 'M9-44 Q26-68 48-78 Q54-80 55-73 Q60-44 49-12',
        seams: 'M20-42 Q32-59 47-67 Q50-46 44-24',
        strands: 'M32-40 Q34-48 40-53 M38-35 Q40-41 44-45',
    },
};
const HANGING_EARS = {
    folded: {
        edge: 'M17-43 C30-59 52-60 64-47 M64-47 C72-37 71-22 64-8 M64-8 C60-4 44-14 38-25 Q32-37 17-43',
        folds: 'M46-49 Q58-42 61-27',
    },
    hanging: {
        edge: 'M25-47 C42-54 60-44 68-24 M68-24 C77-4 77 18 63 29 M63 29 C54 33 48 22 45 8 C43-8 42-34 25-47',
        folds: 'M46-38 Q58-22 59 4',
    },
    long: {
        edge: 'M25-47 C42-54 58-42 64-22 M64-22 C74 10 90 56 64 70 M64 70 C52 72 45 62 44 48 C43 24 49-26 25-47',
        folds: 'M48-34 Q56-10 56 20 M66 22 Q70 42 63 58',
    },
};

/** Returns the Layers of both `ears` that lie `behind` the skull and in `front` of it. */
export function drawEars({ ears, coat }) {
    const drawPair = (template) =>
        template ? addMirrorImage(drawFurTemplate(template, coat)).map((layer) => ({ ...layer, isEar: true })) : [];
    return { behind: drawPair(UPRIGHT_EARS[ears]), front: drawPair(HANGING_EARS[ears]) };
}
