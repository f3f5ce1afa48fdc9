import { formatCountdown, formatOrdinal, formatRankWithPercentile } from '../../../src/utilities/quiz/quizFormat';

test.each([
    [1, '1st'],
    [2, '2nd'],
    [3, '3rd'],
    [4, '4th'],
    [11, '11th'],
    [13, '13th'],
    [21, '21st'],
    [112, '112th'],
    [1002, '1,002nd'],
])('formats %i as the ordinal %s', (number, expected) => {
    expect(formatOrdinal(number)).toBe(expected);
});

test.each([
    [3, 120, '3rd of 120 · Top 3%'],
    [7, 100, '7th of 100 · Top 7%'],
    [1, 10_000, '1st of 10,000 · Top 1%'],
    [1, 1, '1st of 1'],
    [8, 8, '8th of 8 · Top 100%'],
])('formats rank %i of %i players', (rank, playerCount, expected) => {
    expect(formatRankWithPercentile({ rank, playerCount })).toBe(expected);
});

test.each([
    [500, '1 min'],
    [3_540_000, '59 min'],
    [3_540_001, '1 h 0 min'],
    [70_920_000, '19 h 42 min'],
])('formats a countdown of %i ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
});
