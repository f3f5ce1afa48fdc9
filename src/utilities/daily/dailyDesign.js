import { addDays } from '../localDate';
import { EVERYDAY_THEMES, SEASONAL_THEMES } from './themes';

const MS_PER_DAY = 86_400_000;
const KIND_TITLES = { mandala: 'Mandala', tiling: 'Tiles', wreath: 'Wreath' };
const KINDS = Object.keys(KIND_TITLES);

/** A season lasts one day for each kind of page. */
function findSeasonalTheme(date) {
    const comingDates = KINDS.map((_, dayCount) => addDays(date, dayCount));
    return SEASONAL_THEMES.find(({ getLastDay }) =>
        comingDates.some((comingDate) => comingDate.slice(5) === getLastDay(Number(comingDate.slice(0, 4)))),
    );
}

/**
 * Returns what the page of a local date shows. `kindIndex` counts the earlier pages of the same kind. The numbers of
 * kinds and everyday themes are coprime, so a title returns after 60 days at the earliest.
 */
export function getDailyDesign(date) {
    // A date without a time is parsed as UTC, so the number is the same in every time zone.
    const dayNumber = Math.abs(Date.parse(date) / MS_PER_DAY);
    const kind = KINDS[dayNumber % KINDS.length];
    const theme = findSeasonalTheme(date) ?? EVERYDAY_THEMES[dayNumber % EVERYDAY_THEMES.length];
    return {
        dayNumber,
        kind,
        kindIndex: Math.floor(dayNumber / KINDS.length),
        theme,
        title: `${theme.title} ${KIND_TITLES[kind]}`,
    };
}
