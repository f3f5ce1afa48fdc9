import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createPickedArchive } from '../../fakes/fakeArchives';
import {
    addPage,
    copyStoredData,
    encodeJson,
    encodeSolidPng,
    exportArchive,
    loadProfile,
    replaceEntries,
    replacePage,
    restoreArchive,
} from '../../support/backupSteps';
import { truncateFile, zeroMiddleBlock } from '../../support/damageFile';
import { SQUARE_LINE_ART } from '../../support/sampleLineArt';
import { STORED_RECIPE } from '../../support/sampleRecipe';

const NO_DATA = { records: new Map(), files: new Map() };
const TEXT = strToU8('This is a text file, and it is longer than a header.');
const MARKUP = '"/><script>alert(1)</script>';
const SHADING = { jpeg: 'AAAA', rect: { x: 0, y: 0, width: 8, height: 8 }, clipPath: 'M0 0H8V8Z' };

let archive;
// The oldest page comes last in an archive, so a fault in it is found after a valid page.
let lastPageId;

beforeAll(async () => {
    const source = await loadProfile();
    lastPageId = (await addPage(source)).id;
    await addPage(source);
    archive = await exportArchive(source);
});

const addEntry = (path, bytes = TEXT) => replaceEntries(archive, { [path]: bytes });
const setFields = (fields) => replacePage(archive, lastPageId, { fields });
const setFiles = (files) => replacePage(archive, lastPageId, { files });
const setLineArt = (changes) => setFiles({ lineArtPath: encodeJson({ ...SQUARE_LINE_ART, ...changes }) });

test.each([
    ['an empty file', 'foreign', () => new Uint8Array()],
    ['a text file', 'foreign', () => TEXT],
    ['another ZIP file', 'foreign', () => zipSync({ 'notes.txt': TEXT })],
    ['a truncated archive', 'damaged', () => truncateFile(archive)],
    ['an archive without its last byte', 'damaged', () => archive.slice(0, -1)],
    ['a zeroed block', 'damaged', () => zeroMiddleBlock(archive)],
    ['a manifest that is not JSON', 'damaged', () => addEntry('linnet-backup.json')],
    ['a missing file', 'damaged', () => setFields({ colorLayerPath: 'color.png' })],
    ['a newer format', 'newer-version', () => addEntry('linnet-backup.json', encodeJson({ formatVersion: 99 }))],
    ['a newer page record', 'newer-version', () => setFields({ schemaVersion: 99 })],
    [
        'a newer streak record',
        'newer-version',
        () => addEntry('records/streak.json', encodeJson({ schemaVersion: 99 })),
    ],
    ['an oversized record', 'too-large', () => setFields({ title: 'a'.repeat(1_000_000) })],
    ['a path above the archive', 'unexpected-path', () => addEntry('../color.png')],
    ['a page id of two dots', 'unexpected-path', () => addEntry('pages/../color.png')],
    ['an absolute path', 'unexpected-path', () => addEntry('/pages/a/color.png')],
    ['an invalid date', 'damaged', () => setFields({ updatedAt: 'tomorrow' })],
    ['markup in a path', 'damaged', () => setLineArt({ fills: [`M0 0${MARKUP}`] })],
    ['markup in the shading', 'damaged', () => setLineArt({ shading: { ...SHADING, jpeg: MARKUP } })],
    ['shading that is not a JPEG', 'damaged', () => setLineArt({ shading: SHADING })],
    ['a color layer that is not a PNG', 'damaged', () => setFiles({ colorLayerPath: TEXT })],
    [
        'a color layer 5000 px wide',
        'damaged',
        () => setFiles({ colorLayerPath: encodeSolidPng('red', { width: 5000, height: 1 }) }),
    ],
    ['a photo that is not a JPEG', 'damaged', () => setFiles({ photoPath: TEXT })],
    ['an invalid recipe', 'damaged', () => setFiles({ recipePath: encodeJson({ ...STORED_RECIPE, edits: [{}] }) })],
])('refuses %s as %s and changes nothing', async (_, code, createArchive) => {
    const target = await loadProfile();

    await expect(restoreArchive(target, createArchive())).rejects.toMatchObject({ code });

    expect(copyStoredData(target.services)).toEqual(NO_DATA);
});

test('refuses a file above 4 GB', async () => {
    const { services, getState } = await loadProfile();
    services.archivePicker.pickArchive.mockResolvedValue({ ...createPickedArchive(archive), size: 4_000_000_001 });

    await expect(getState('backup').restoreFromFile()).rejects.toMatchObject({ code: 'too-large' });
});

test('stores a page in its own directory whatever id and paths its record names', async () => {
    const target = await loadProfile();

    await restoreArchive(target, setFields({ id: '../../other', thumbPath: '../../other.png' }));

    const paths = [...target.services.mediaStore.files.keys()];
    expect(paths).toEqual(Array(4).fill(expect.stringMatching(/^pages\/test-uid\/[\w-]+\/[\w-]+\.\w+$/)));
});

test.each([
    ['Zoë & José <3 🎨', 'Zoë & José <3 🎨'],
    ['Two\u0000\nlines\uD83C', 'Two lines'],
    ['a'.repeat(500), 'a'.repeat(60)],
    [' ', 'Untitled'],
])('imports title number %# as one printable line', async (title, expectedTitle) => {
    const target = await loadProfile();

    await restoreArchive(target, setFields({ title }));

    expect(target.getState('pages').pages.find(({ id }) => id === lastPageId).title).toBe(expectedTitle);
});

test('one changed byte gives either a refusal or both pages intact', async () => {
    const byteChange = fc.record({ index: fc.nat(archive.length - 1), mask: fc.integer({ min: 1, max: 255 }) });

    await fc.assert(
        fc.asyncProperty(byteChange, async ({ index, mask }) => {
            const target = await loadProfile();
            const changedArchive = archive.map((byte, byteIndex) => (byteIndex === index ? byte ^ mask : byte));

            const outcome = await restoreArchive(target, changedArchive).catch((error) => error);

            const { pages, readLineArt } = target.getState('pages');
            const lineArts = await Promise.all(pages.map(({ id }) => readLineArt(id)));
            expect(lineArts).toEqual(outcome.name === 'BackupError' ? [] : [SQUARE_LINE_ART, SQUARE_LINE_ART]);
        }),
        { seed: 1, numRuns: 150 },
    );
});
