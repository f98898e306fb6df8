import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {onTestFinished, vi} from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_TIMEOUT_MS = 50_000;

/** Runs a script of the server package for the current test, with only the variables in `environment`. */
export function startNodeProcess(scriptPath, environment) {
    const child = spawn(process.execPath, [scriptPath], {cwd: SERVER_DIRECTORY, env: environment});
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => (output += chunk));
    }
    const exitResult = once(child, 'close').then(([exitCode]) => ({exitCode, output}));

    function stopProcess() {
        child.kill('SIGTERM');
        return exitResult;
    }

    onTestFinished(stopProcess);

    return {
        stopProcess,
        waitForExit: () => exitResult,
        waitForOutput: (pattern) => vi.waitUntil(() => output.match(pattern), OUTPUT_TIMEOUT_MS),
    };
}
