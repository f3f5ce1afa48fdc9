import { getFileName } from '../../../src/utilities/print/fileName';

test.each([
    ['Zoë’s café', 'Zoë’s café.pdf'],
    ['Zoe\u0308', 'Zoë.pdf'],
    ['猫の絵', '猫の絵.pdf'],
    ['Cats/Dogs: 100%', 'Cats Dogs 100.pdf'],
    ['<b>Rex</b>', 'b Rex b.pdf'],
    ['../../notes', 'notes.pdf'],
    ['first\nsecond', 'first second.pdf'],
    ['???', 'Coloring page.pdf'],
])('names the file of title %j %j', (title, expectedName) => {
    expect(getFileName(title, 'pdf')).toBe(expectedName);
});
