import { z } from 'zod';
import { formatRecord, parseRecord } from '../../src/stores/storedRecord';
import { DamagedDataError } from '../../src/utilities/damagedDataError';

const RECORD_TYPE = {
    schema: z.object({ tags: z.array(z.string()) }),
    migrations: [({ label }) => ({ tag: label }), ({ tag }) => ({ tags: [tag] })],
};

test.each([
    '{"schemaVersion":1,"label":"cat"}',
    '{"schemaVersion":2,"tag":"cat"}',
    '{"schemaVersion":3,"tags":["cat"]}',
])('migrates %s to the current version', (json) => {
    expect(parseRecord(json, RECORD_TYPE)).toEqual({ tags: ['cat'] });
});

test.each(['{"schemaVersion":4,"tags":[]}', '{"tags":[]}', '{"schemaVersion":3}', 'null', '{'])(
    'refuses %s',
    (json) => {
        expect(() => parseRecord(json, RECORD_TYPE)).toThrow(DamagedDataError);
    },
);

test('writes the version of its own type', () => {
    expect(formatRecord({ tags: [] }, RECORD_TYPE)).toBe('{"schemaVersion":3,"tags":[]}');
});
