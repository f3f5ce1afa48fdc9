import { getDailyDesign } from '../../../src/utilities/daily/dailyDesign';
import { addDays } from '../../../src/utilities/localDate';

const listDesigns = (firstDate, dayCount) =>
    Array.from({ length: dayCount }, (_, index) => getDailyDesign(addDays(firstDate, index)));

test.each([
    ['2027-02-12', 'Valentine'],
    ['2027-02-14', 'Valentine'],
    ['2027-03-28', 'Easter'],
    ['2028-04-16', 'Easter'],
    ['2029-03-30', 'Easter'],
    ['2027-10-31', 'Pumpkin'],
    ['2027-12-25', 'Christmas'],
    ['2027-12-30', 'New Year'],
])('%s has the theme %s', (date, expectedTitle) => {
    expect(getDailyDesign(date).theme.title).toBe(expectedTitle);
});

test('a season has one page of each kind in a year', () => {
    const titles = listDesigns('2027-01-01', 365).map(({ title }) => title);

    expect(titles.filter((title) => title.startsWith('Valentine')).sort()).toEqual([
        'Valentine Mandala',
        'Valentine Tiles',
        'Valentine Wreath',
    ]);
});

test.each(['2027-01-08', '2027-11-20', '2028-02-01'])('60 days from %s have 60 titles', (firstDate) => {
    expect(new Set(listDesigns(firstDate, 60).map(({ title }) => title)).size).toBe(60);
});
