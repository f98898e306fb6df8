import {createReadStream} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {getSystemErrorMap} from 'node:util';
import {CatalogError} from '../../src/catalog/CatalogError.js';

const MAX_FILE_MEGABYTES = 50;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** npm runs a script in its package's directory, and passes the directory that the user was in as INIT_CWD. */
export function resolveArgumentPath(argument) {
    return path.resolve(process.env.INIT_CWD ?? '', argument);
}

function describeSystemError(error) {
    return getSystemErrorMap().get(error.errno)?.[1] ?? error.message;
}

export async function readTextFile(filePath) {
    // `end` is inclusive, so an oversized file yields one byte more than the limit.
    const bytes = await buffer(createReadStream(filePath, {end: MAX_FILE_BYTES})).catch((error) => {
        throw new CatalogError(`cannot read ${filePath}: ${describeSystemError(error)}`);
    });
    if (bytes.length === 0) {
        throw new CatalogError(`${filePath} is empty`);
    }
    if (bytes.length > MAX_FILE_BYTES) {
        throw new CatalogError(`${filePath} is larger than the limit of ${MAX_FILE_MEGABYTES} MB`);
    }
    try {
        return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
    } catch {
        throw new CatalogError(`${filePath} is not UTF-8 text. Save it as UTF-8, or extract it first if it is an archive.`);
    }
}

// Node 20 reports only a character position, and may quote several lines of the text.
function describeJsonError({message}, text) {
    return message.replace(/at position (\d+)$/, (_match, position) => `at line ${text.slice(0, Number(position)).split('\n').length}`).replace(/\s+/g, ' ');
}

export async function readJsonFile(filePath) {
    const text = await readTextFile(filePath);
    try {
        return JSON.parse(text);
    } catch (error) {
        throw new CatalogError(`${filePath} is truncated or is not valid JSON: ${describeJsonError(error, text)}`);
    }
}

export async function writeJsonFile(filePath, value) {
    try {
        await mkdir(path.dirname(filePath), {recursive: true});
        await writeFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
    } catch (error) {
        throw new CatalogError(`cannot write ${filePath}: ${describeSystemError(error)}`);
    }
}
