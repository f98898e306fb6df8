import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {onTestFinished} from 'vitest';
import {connectDatabase} from '../../../src/db/connectDatabase.js';

const ROLE_SQL_URL = new URL('../../../sql/catalogEditorRole.sql', import.meta.url);

/**
 * Runs the role's SQL file and connects with the role's privileges.
 * Roles belong to the whole server, so the role gets a random name and is dropped after the test.
 */
export async function connectAsEditor({query, databaseUrl}) {
    const {rowCount} = await query('SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreaterole OR rolsuper)');
    if (rowCount === 0) {
        throw new Error('the role in DATABASE_URL lacks CREATEROLE; as a superuser, run: ALTER ROLE role_name CREATEROLE');
    }

    const roleName = `catalog_editor_${randomBytes(6).toString('hex')}`;
    const roleSql = (await readFile(ROLE_SQL_URL, 'utf8')).replaceAll('catalog_editor', roleName);
    await query(`${roleSql}; GRANT ${roleName} TO CURRENT_USER`);

    const editorUrl = new URL(databaseUrl);
    editorUrl.searchParams.set('options', `--role=${roleName}`);
    const {database, pool, close} = connectDatabase(editorUrl.href);
    onTestFinished(async () => {
        await close();
        await query(`DROP OWNED BY ${roleName}; DROP ROLE ${roleName}`);
    });
    return {roleName, roleSql, database, query: (text) => pool.query(text)};
}
