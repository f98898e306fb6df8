import {describe, expect, it} from 'vitest';
import {replaceDatabaseName} from '../../dev/databaseAdmin.js';
import {buildCatalogFile, buildCompleteCatalogFile, buildTacticCard} from '../support/catalogBuilders.js';
import {setUpCatalogDatabase} from './support/catalogDatabase.js';
import {createTemporaryDirectory, runScript} from './support/runScript.js';

const catalog = setUpCatalogDatabase(buildCompleteCatalogFile());

function runCatalogScript(scriptName, scriptArguments = [], {directory, environment} = {}) {
    return runScript(scriptName, scriptArguments, {directory, environment: {DATABASE_URL: catalog.databaseUrl, ...environment}});
}

async function runImport({card = buildTacticCard({id: 'tactic-new'}), options = [], environment} = {}) {
    const directory = await createTemporaryDirectory({'game.json': JSON.stringify(buildCatalogFile({cards: [card]}))});
    return runCatalogScript('importCatalog', ['game.json', ...options], {directory, environment});
}

describe('catalog:import', () => {
    it('imports a path relative to the directory of the user', async () => {
        expect((await runImport()).stdout).toContain('Published 1 change as version 2.');
    });

    it('prints the row counts of each table', async () => {
        expect((await runImport()).stdout).toMatch(/^cards +1 +0 +0 +0$/m);
    });

    it('lists the rows that --replace removes', async () => {
        expect((await runImport({options: ['--replace']})).stdout).toContain('Removed:\n  affiliations "skywatch": Skywatch\n');
    });

    it('names the fields that it changes', async () => {
        expect((await runImport({card: buildTacticCard()})).stdout).toContain('cards "tactic-air-cover": Air Cover [text, restrictionAffiliationIds]\n');
    });

    it('changes nothing with --dry-run', async () => {
        expect((await runImport({options: ['--dry-run']})).stdout).toContain('Dry run: 1 change not applied. The catalog stays at version 1.');
    });

    it.each([
        ['--dry-run', {npm_config_dry_run: 'true'}],
        ['--replace', {npm_config_replace_registry_host: 'true'}],
        ['--replace --dry-run', {npm_config_replace_registry_host: '--dry-run'}],
    ])('refuses to run when npm has consumed %s', async (_description, environment) => {
        expect(await runImport({environment})).toMatchObject({exitCode: 2, stderr: expect.stringContaining('Put "--" before the arguments')});
    });

    it('names the table, id and field of an error', async () => {
        expect(await runImport({card: buildTacticCard({name: ''})})).toMatchObject({
            exitCode: 1,
            stderr: 'Error: the catalog file is invalid\n  cards "tactic-air-cover": name must be a non-blank string, received ""\n',
        });
    });

    it('prints its usage for an unknown option', async () => {
        expect(await runImport({options: ['--dryrun']})).toMatchObject({exitCode: 2, stderr: expect.stringContaining('Usage: npm run catalog:import')});
    });

    it('names a database that does not exist', async () => {
        const {stderr} = await runImport({environment: {DATABASE_URL: replaceDatabaseName(catalog.databaseUrl, 'rollcall_missing')}});

        expect(stderr).toMatch(/^Error: cannot use the database at .*rollcall_missing.*\n$/);
    });

    it('reports a malformed DATABASE_URL without its password', async () => {
        const {stderr} = await runImport({environment: {DATABASE_URL: 'postgres://rollcall:secret#password@localhost/rollcall'}});

        expect(stderr).toMatch(/DATABASE_URL.*percent-encoded/);
        expect(stderr).not.toContain('secret');
    });
});

describe('catalog:export', () => {
    it('writes a file that imports without a change', async () => {
        const directory = await createTemporaryDirectory();

        await runCatalogScript('exportCatalog', ['backups/game.json'], {directory});

        expect((await runCatalogScript('importCatalog', ['backups/game.json', '--replace'], {directory})).stdout).toContain('Nothing to publish.');
    });
});

describe('catalog:check', () => {
    it('succeeds on a consistent catalog', async () => {
        expect(await runCatalogScript('checkCatalog')).toMatchObject({exitCode: 0, stdout: 'No problems in 11 rows.\n'});
    });

    it('fails and lists the problem after a bad edit', async () => {
        await catalog.query("UPDATE rules_docs SET body_markdown = '## Concealment'");

        expect(await runCatalogScript('checkCatalog')).toMatchObject({exitCode: 1, stderr: expect.stringContaining('glossaryTerms "term-shock": rulesLink')});
    });
});
