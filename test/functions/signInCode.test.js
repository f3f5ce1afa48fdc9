import { generateCode } from '../../functions/service/signInCode';

test('formats a code as two groups of four characters', () => {
    expect(generateCode()).toMatch(/^\w{4}-\w{4}$/);
});

test('uses every digit and capital letter except 0, 1, I, L and O', () => {
    const codes = Array.from({ length: 1000 }, generateCode);

    const usedCharacters = [...new Set(codes.join(''))].sort().join('');

    expect(usedCharacters).toBe('-23456789ABCDEFGHJKMNPQRSTUVWXYZ');
});
