import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {onTestFinished} from 'vitest';

/** Creates a directory, with a space in its name, that holds the given files until the test ends. */
export async function createTemporaryDirectory(contentsByFileName = {}) {
    const directory = await mkdtemp(path.join(tmpdir(), 'rollcall test-'));
    onTestFinished(() => rm(directory, {recursive: true}));
    await Promise.all(Object.entries(contentsByFileName).map(([fileName, content]) => writeFile(path.join(directory, fileName), content)));
    return directory;
}

/** Runs a file in server/scripts as npm does when the user is in `directory`. */
export function runScript(scriptName, scriptArguments, {directory, environment} = {}) {
    const scriptPath = fileURLToPath(new URL(`../../../scripts/${scriptName}.js`, import.meta.url));
    return new Promise((resolve) => {
        execFile(process.execPath, [scriptPath, ...scriptArguments], {env: {...process.env, INIT_CWD: directory, ...environment}}, (error, stdout, stderr) =>
            resolve({exitCode: error?.code ?? 0, stdout, stderr}),
        );
    });
}
