import { Resvg } from '@resvg/resvg-js';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { PNG } from 'pngjs';

const DISC_SVG =
    '<svg xmlns="http://www.w3.org/2000/svg" width="80" height="40"><circle cx="40" cy="20" r="14" fill="teal"/></svg>';
const DISC_PNG = new Resvg(DISC_SVG).render().asPng();

let directory;

beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'linnet-line-art-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runCommand(bytesByFileName, commandArguments = ['photos', 'pages']) {
    mkdirSync(path.join(directory, 'photos'));
    Object.entries(bytesByFileName).forEach(([name, bytes]) =>
        writeFileSync(path.join(directory, 'photos', name), bytes),
    );
    const npmArguments = ['run', '--silent', '--prefix', process.cwd(), 'line-art', '--', ...commandArguments];
    return spawnSync('npm', npmArguments, { cwd: directory, encoding: 'utf8' });
}

const listPages = () => readdirSync(path.join(directory, 'pages'));

test('writes a page of the shape of the photo, in black on white, with --no-crop', () => {
    const { status } = runCommand({ 'My Disc.PNG': DISC_PNG }, ['photos', 'pages', '--preset', 'simple', '--no-crop']);

    const { width, height, data } = PNG.sync.read(readFileSync(path.join(directory, 'pages', 'My Disc.png')));
    expect({ status, width, height }).toEqual({ status: 0, width: 2480, height: 1240 });
    expect([...data.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
    expect(data.includes(Buffer.from([0, 0, 0, 255]))).toBe(true);
});

test('writes a paper-shaped page by default', () => {
    runCommand({ 'disc.png': DISC_PNG });

    const { width, height } = PNG.sync.read(readFileSync(path.join(directory, 'pages', 'disc.png')));
    expect({ width, height }).toEqual({ width: 1754, height: 2480 });
});

test('names each unreadable file, converts the rest and exits with 1', () => {
    const { status, stderr } = runCommand({
        'cut.png': DISC_PNG.subarray(0, 200),
        'disc.png': DISC_PNG,
        'empty.jpg': '',
    });

    expect(stderr).toMatch(/Cannot convert cut.png: .*\nCannot convert empty.jpg: /);
    expect({ status, pages: listPages() }).toEqual({ status: 1, pages: ['disc.png'] });
});

test('refuses a photo above 250 megapixels by its header', () => {
    const bytes = Buffer.from(DISC_PNG);
    bytes.writeUInt32BE(20000, 16);
    bytes.writeUInt32BE(15000, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);

    expect(runCommand({ 'huge.png': bytes }).stderr).toContain('20000x15000 pixels exceed the limit of 250 megapixels');
});

test('refuses a second photo whose page would have the same name', () => {
    const { stderr } = runCommand({ 'disc.jpg': DISC_PNG, 'disc.png': DISC_PNG });

    expect(stderr).toContain('Cannot convert disc.png: its page would overwrite the page of disc.jpg');
});

test('does not overwrite the photos when both directories are the same', () => {
    const { status } = runCommand({ 'disc.png': DISC_PNG }, ['photos', './photos/']);

    expect(status).toBe(2);
    expect(readFileSync(path.join(directory, 'photos', 'disc.png')).equals(DISC_PNG)).toBe(true);
});

test.each(['--preset', '--background'])('prints the usage for an unknown value of %s', (option) => {
    expect(runCommand({}, ['photos', 'pages', option, 'fancy']).stderr).toContain('Usage: npm run line-art');
});
