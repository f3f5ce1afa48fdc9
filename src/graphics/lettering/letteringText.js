import { loadFont } from '../../../assets/lettering';

export const MAX_LETTERING_LENGTH = 40;

/** Format characters, such as direction marks, and variation selectors. Pasted text holds them invisibly. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g;

/** Composes accents with their letters, drops invisible characters and collapses white space. */
export function normalizeLettering(text) {
    return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

const isSupported = (character) => character === ' ' || character in loadFont().glyphs;

/** Returns each character of `text` that the font lacks, once. */
export function findUnsupportedCharacters(text) {
    return Array.from(new Set(normalizeLettering(text))).filter((character) => !isSupported(character));
}

/** Returns the words of `text` without the characters that the font lacks. */
export function splitWords(text) {
    return Array.from(normalizeLettering(text)).filter(isSupported).join('').split(' ').filter(Boolean);
}
