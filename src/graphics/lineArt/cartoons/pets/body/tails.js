// Each template starts at the root of a tail that rises to the right.
import { transformLayer } from '../../../../drawing/stackLayers';
import { drawFurTemplate } from '../coats';
import { POSTURES } from './postures';

const TAILS = {
    thin: { edge: 'M-14 12 C24 16 52-14 47-58 Q44-68 38-58 C35-30 18-10-14-12', tip: 'M28-40 l9 5 l4-6 l12 6' },
    cat: {
        edge: 'M-14 10 C32 18 54-12 46-46 C42-62 44-72 53-78 C65-86 55-102 41-95 C21-84 21-62 26-42 C31-20 18-6-14-11',
        stripes: 'M12-14 Q20-2 20 14 M22-24 Q36-18 44-6 M22-38 Q36-36 52-40 M20-58 Q34-54 48-58 M24-84 Q32-72 48-70',
        tip: 'M18-70 l12 6 l5-6 l14 8',
    },
    plume: {
        edge: `M-14 14 C12 22 36 16 52 3 Q47 2 44 0 C58-7 68-21 70-36 Q65-33 60-32 C70-52 64-80 40-96 C42-80 29-70 23-55
            C17-38 16-14-14-12`,
        folds: 'M22 0 Q38-10 43-26 M46-38 Q52-54 47-72 M30-28 Q36-40 36-54',
        stripes: 'M14-24 Q28-16 34 16 M18-44 Q42-38 60-10 M24-66 Q44-60 68-48',
        tip: 'M20-62 l14 10 l6-11 l9 11 l6-11 l14 6',
    },
    curled: {
        edge: 'M-16 12 Q4 17 22 11 M22 11 C44 3 60-16 60-40 M60-40 C58-68 28-78 10-62 C-4-48 2-28 18-26 Q6-13-16-12',
        seams: 'M18-26 C31-25 38-36 33-45 Q28-51 21-47',
    },
    pompom: { edge: 'M-14 8 Q14 8 26-16 M26-16 C56-14 58-56 32-58 C8-58 2-32 14-22 M14-22 Q6-6-14-8' },
    stub: { edge: 'M-14 11 C10 12 28-4 28-24 Q25-33 18-26 Q8-10-14-11' },
};

function chooseTail({ tail, isCat, coat, hasRuff, posture }) {
    // On the ground, a bushy curl would be squeezed against the rump.
    const isRelaxed = !POSTURES[posture].isOnLegs && (coat !== 'short' || hasRuff);
    if (tail !== 'plain' && !isRelaxed) {
        return tail;
    }
    const shortTail = isCat ? 'cat' : hasRuff ? 'plume' : 'thin';
    return { short: shortTail, curly: 'pompom' }[coat] ?? 'plume';
}

/** Returns the Layer of the tail of a pet at its `placement`. */
export function drawTail(pet, placement) {
    const { stripes, tip, ...template } = TAILS[chooseTail(pet)];
    const seams = pet.pattern === 'stripes' || (pet.isCat && pet.pattern === 'spots') ? stripes : pet.hasSocks && tip;
    const isThin = pet.tail === 'curled' && pet.muzzle === 'flat' && pet.coat === 'short';
    const coat = pet.hasRuff && pet.coat === 'short' ? 'long' : pet.coat;
    const layer = drawFurTemplate(seams ? { edge: template.edge, seams } : template, coat);
    return transformLayer(layer, { ...placement, scale: isThin ? 0.72 : pet.coat === 'shaggy' ? 0.8 : 1 });
}
