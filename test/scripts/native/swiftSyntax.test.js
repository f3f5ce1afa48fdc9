import { findSwiftErrorLines } from '../../../scripts/native/swiftSyntax.mjs';

test('accepts valid Swift', () => {
    expect(findSwiftErrorLines('func getCount() async throws -> Int {\n    return 1\n}\n')).toEqual([]);
});

test('reports the line of an unexpected token', () => {
    expect(findSwiftErrorLines('let first = 1\nlet second = = 2\n')).toContain(2);
});

test('reports a missing closing brace', () => {
    expect(findSwiftErrorLines('class Counter {\n    func reset() {\n}\n')).not.toEqual([]);
});
