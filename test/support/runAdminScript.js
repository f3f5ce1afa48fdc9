// Sets the emulators' addresses in process.env.
import './admin';
import { spawnSync } from 'node:child_process';
import { projectId } from '../../dev/ports';

/** Runs scripts/admin/`fileName` against the emulators. */
export function runAdminScript(fileName, scriptArguments) {
    const commandArguments = [`scripts/admin/${fileName}`, ...scriptArguments, '--project', projectId];
    return spawnSync(process.execPath, commandArguments, { encoding: 'utf8', env: process.env });
}
