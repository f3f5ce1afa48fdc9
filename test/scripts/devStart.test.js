import { spawnSync } from 'node:child_process';

const SCRIPT_PATH = require.resolve('../../dev/start.mjs');

test('the dev command loads under plain Node and names an unknown option', () => {
    const { stderr } = spawnSync(process.execPath, [SCRIPT_PATH, '--tunnel'], { encoding: 'utf8' });

    expect(stderr).toContain("Unknown option '--tunnel'");
});
