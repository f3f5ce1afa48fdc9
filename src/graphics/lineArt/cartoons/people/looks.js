// Applies the looks of utilities/create/looks.js, which the user chooses, over what was read from the photo.
import { isBaby, isChild } from '../../../subject/classes/classifyFaces';
import { createStockHairdo } from '../portraits/hair/hairdo';
import { hasSkirt } from './body/skirt';
import { STANCES } from './body/stances';
import { PLAIN_GLASSES } from './features/glasses';

const MATURITIES = { baby: 0.05, child: 0.45, adult: 1 };

/** Results of measuring/readHairstyle.js. */
export const HAIRSTYLES = {
    short: { cut: 'tousled', hairline: 'tufts' },
    buzz: { cut: 'cropped', hairline: 'high' },
    curly: { cut: 'curly', hairline: 'curls', length: 4, width: 63, height: 82 },
    bob: { cut: 'loose', hairline: 'bangs', length: 54, width: 62 },
    long: { cut: 'loose', hairline: 'sideParting', length: 98, width: 62 },
    wavy: { cut: 'loose', hairline: 'centerParting', length: 98, width: 62, isWavy: true },
    longCurls: { cut: 'curly', hairline: 'curls', length: 95, width: 72, height: 84 },
    ponytail: { cut: 'smooth', hairline: 'sideParting', tie: 'ponytail' },
    pigtails: { cut: 'smooth', hairline: 'bangs', tie: 'pigtails' },
    puffs: { cut: 'smooth', hairline: 'pulledBack', tie: 'puffs' },
    braids: { cut: 'smooth', hairline: 'centerParting', tie: 'braids' },
    bun: { cut: 'smooth', hairline: 'pulledBack', tie: 'bun' },
    cornrows: { cut: 'smooth', hairline: 'pulledBack', braiding: 'cornrows' },
    boxBraids: { cut: 'smooth', hairline: 'centerParting', braiding: 'boxBraids' },
    locs: { cut: 'smooth', hairline: 'centerParting', braiding: 'locs' },
    headWrap: { cut: 'smooth', hairline: 'pulledBack', hat: 'headWrap' },
    hijab: { cut: 'smooth', hairline: 'pulledBack', hat: 'veil' },
    bald: { cut: 'bald', hairline: 'bald' },
};

const getAge = (person) => (isBaby(person) ? 'baby' : isChild(person) ? 'child' : 'adult');

export const chooseMaturity = (person, { age }) => (age && age !== getAge(person) ? MATURITIES[age] : person.maturity);

/**
 * Hair is mostly corrected because a girl was taken for a boy or the reverse, which also decided her lashes and
 * clothes.
 */
export function chooseFemininity(femininity, { hair }) {
    if (hair === 'short' || hair === 'buzz') {
        return Math.min(femininity, -1);
    }
    return HAIRSTYLES[hair]?.tie || ['boxBraids', 'hijab'].includes(hair) ? Math.max(femininity, 1) : femininity;
}

/** An `activity` is a stance or a prop. */
function overrideProp({ prop, look: { activity, hasProp = true } }) {
    if (activity) {
        return activity in STANCES ? null : activity;
    }
    return hasProp ? prop : null;
}

/** Returns a result of measureGroup.js with the hair, the prop, the legwear, the hat and the glasses of its `look`. */
export function applyLook(person) {
    const { hairstyle, likeness, portrait, look } = person;
    const outfit = { ...person.outfit, ...(look.hair === 'hijab' && { sleeves: 'long', legwear: 'trousers' }) };
    const {
        hair,
        legwear = outfit.legwear,
        hasHat = Boolean(outfit.hat),
        hasGlasses = Boolean(likeness.glasses),
    } = look;
    const chosenHairstyle = hair && { ...HAIRSTYLES[hair], side: hairstyle.side };
    return {
        ...person,
        prop: overrideProp(person),
        hasOwnProp: Boolean(person.prop),
        hairstyle: chosenHairstyle ?? hairstyle,
        portrait: portrait && hair ? { ...portrait, hairdo: createStockHairdo(chosenHairstyle) } : portrait,
        outfit: {
            ...outfit,
            legwear: legwear === 'skirt' && hasSkirt(outfit) ? outfit.legwear : legwear,
            outerwear: hasSkirt({ legwear }) ? null : outfit.outerwear,
            hat: chosenHairstyle?.hat ?? (hasHat ? (outfit.hat ?? 'cap') : null),
        },
        likeness: { ...likeness, glasses: hasGlasses ? (likeness.glasses ?? PLAIN_GLASSES) : null },
    };
}

/** Returns the look with which a person is drawn. Its `hair` is undefined unless the user chose it. */
export function describeLook(person, isPortrait) {
    const { outfit, likeness, look } = person;
    return {
        kind: 'person',
        hair: look.hair,
        activity: look.activity,
        age: getAge(person),
        ...(!isPortrait && { legwear: hasSkirt(outfit) ? 'skirt' : outfit.legwear }),
        ...(!person.hairstyle.hat && { hasHat: Boolean(outfit.hat) }),
        hasGlasses: Boolean(likeness.glasses),
        ...(person.hasOwnProp && !look.activity && !isPortrait && { hasProp: look.hasProp ?? true }),
    };
}
