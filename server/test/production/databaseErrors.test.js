import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, it, onTestFinished} from 'vitest';
import {connectDatabase} from '../../src/db/connectDatabase.js';
import {isDatabaseUnavailableError} from '../../src/db/databaseErrors.js';
import {createTemporaryDirectory} from '../catalog/support/runScript.js';

it('treats a missing Unix socket as an unavailable database', async () => {
    const socketDirectory = await createTemporaryDirectory();
    const {pool, close} = connectDatabase(`postgres:///rollcall?host=${encodeURIComponent(socketDirectory)}`);
    onTestFinished(close);

    await expect(pool.query('select 1')).rejects.toSatisfy(isDatabaseUnavailableError);
});

it('does not treat a missing file as an unavailable database', async () => {
    const filePath = path.join(await createTemporaryDirectory(), 'missing.eta');

    await expect(readFile(filePath)).rejects.not.toSatisfy(isDatabaseUnavailableError);
});
