const MINUTE_MS = 60_000;
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

function formatNumber(number) {
    return number.toLocaleString('en-US');
}

// Hermes has no Intl.PluralRules.
export function formatOrdinal(number) {
    const isTeen = number % 100 >= 11 && number % 100 <= 13;
    const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[number % 10] ?? 'th');
    return formatNumber(number) + suffix;
}

export function formatRank({ rank, playerCount }) {
    return `${formatOrdinal(rank)} of ${formatNumber(playerCount)}`;
}

/** An only player has no percentile. */
export function formatRankWithPercentile({ rank, playerCount }) {
    const rankText = formatRank({ rank, playerCount });
    // Uses the integers instead of the API's `percentile`, because 0.07 * 100 would round up to 8.
    return playerCount === 1 ? rankText : `${rankText} · Top ${Math.ceil((100 * rank) / playerCount)}%`;
}

export function formatCountdown(remainingMs) {
    const totalMinutes = Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
    const hours = Math.floor(totalMinutes / 60);
    return hours > 0 ? `${hours} h ${totalMinutes % 60} min` : `${totalMinutes} min`;
}
