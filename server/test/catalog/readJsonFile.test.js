import {truncate} from 'node:fs/promises';
import path from 'node:path';
import {describe, expect, it} from 'vitest';
import {readJsonFile} from '../../scripts/support/files.js';
import {createTemporaryDirectory} from './support/runScript.js';

async function createFile(content) {
    return path.join(await createTemporaryDirectory({'game.json': content}), 'game.json');
}

describe('readJsonFile', () => {
    it('reads a file with a byte order mark and Windows line ends', async () => {
        expect(await readJsonFile(await createFile('\ufeff{\r\n\t"name": "Élan"\r\n}\r\n'))).toEqual({name: 'Élan'});
    });

    it.each([
        ['is empty', ''],
        ['is truncated or is not valid JSON', '{"cards": [{"id": "tac'],
        ['is not UTF-8 text', Buffer.from('{"name": "Élan"}', 'latin1')],
    ])('says that a file %s', async (expectedMessage, content) => {
        await expect(readJsonFile(await createFile(content))).rejects.toThrow(`game.json ${expectedMessage}`);
    });

    it('names the line of a syntax error', async () => {
        await expect(readJsonFile(await createFile('{\n  "schemaVersion": 1,\n}'))).rejects.toThrow('line 3');
    });

    it('names the size limit', async () => {
        const filePath = await createFile('{}');
        await truncate(filePath, 50 * 1024 * 1024 + 1);

        await expect(readJsonFile(filePath)).rejects.toThrow('larger than the limit of 50 MB');
    });

    it('names a file that does not exist', async () => {
        await expect(readJsonFile(path.join(await createTemporaryDirectory(), 'missing.json'))).rejects.toThrow('missing.json: no such file or directory');
    });
});
