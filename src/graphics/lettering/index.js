export { drawLettering } from './drawLettering';
export { findUnsupportedCharacters, MAX_LETTERING_LENGTH, normalizeLettering } from './letteringText';
