import { execFileSync } from 'node:child_process';

/** Returns the JSON value of `expression` in a Node process of its own, which loads modules as a deployment does. */
export function evaluateInNode(expression, env = {}) {
    const script = `console.log(JSON.stringify(${expression}))`;
    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
        env: { METADATA_SERVER_DETECTION: 'none', FIREBASE_CONFIG: '{"projectId":"demo-linnet"}', ...env },
        stdio: 'pipe',
    });
    return JSON.parse(output);
}

export function listDeployedFunctions() {
    return evaluateInNode("Object.keys(await import('./functions/index.js'))");
}
