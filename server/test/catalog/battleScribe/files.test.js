import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {describe, expect, it} from 'vitest';
import {convertBattleScribe} from '../../../src/catalog/battleScribe/convertBattleScribe.js';
import {findCatalogProblems} from '../../../src/catalog/check/findCatalogProblems.js';
import {parseCatalogFile} from '../../../src/catalog/file/parseCatalogFile.js';
import {planImport} from '../../../src/catalog/file/planImport.js';
import {buildCharacterXml, buildDataFiles, buildEntryXml, buildInnateProfileXml, buildProfileXml, buildTacticXml} from '../support/battleScribeXml.js';
import {createTemporaryDirectory, runScript} from '../support/runScript.js';

const [GAME_SYSTEM, CATALOGUE] = buildDataFiles([
    buildCharacterXml({categoryNames: ['Skywatch']}),
    buildCharacterXml({name: 'KITE DRONES [STORMCALLER]'}),
    buildTacticXml({values: {Affiliation: 'Night Market', Rules: 'Pay 2 {PWR}.\nReveal a {KITE} token.'}}),
    buildTacticXml({name: 'TAXI', values: {Type: 'Sometimes'}}),
    buildEntryXml({name: 'Conditions', profiles: [buildProfileXml('Special Conditions', 'SOAKED', {'Special Rules': 'Lose 1 {PWR}.'})]}),
]);

function convertCatalogueText(text) {
    return convertBattleScribe([GAME_SYSTEM, {...CATALOGUE, text}]);
}

describe('convertBattleScribe', () => {
    it.each([
        ['Windows line ends', CATALOGUE.text.replaceAll('\n', '\r\n')],
        ['other indentation', CATALOGUE.text.replaceAll('><', '>\n<').replaceAll('\n', '\n\t\t')],
        ['a blank first line', `\n${CATALOGUE.text}`],
    ])('gives the same result with %s', (_description, text) => {
        expect(convertCatalogueText(text)).toEqual(convertCatalogueText(CATALOGUE.text));
    });

    it('gives the same result with the files in the other order', () => {
        expect(convertBattleScribe([CATALOGUE, GAME_SYSTEM])).toEqual(convertBattleScribe([GAME_SYSTEM, CATALOGUE]));
    });

    it('keeps every id when a character is renamed', () => {
        const [expectedCharacter] = convertCatalogueText(CATALOGUE.text).catalogFile.characters;

        const {characters} = convertCatalogueText(CATALOGUE.text.replaceAll('STORMCALLER', 'SQUALL')).catalogFile;

        expect(characters).toEqual([{...expectedCharacter, name: 'Squall'}]);
    });

    it('follows a link to a shared profile', () => {
        const text = CATALOGUE.text
            .replace('</profiles>', '</profiles><infoLinks><infoLink type="profile" targetId="weather-eye"/></infoLinks>')
            .replace('</catalogue>', `<sharedProfiles>${buildInnateProfileXml('WEATHER EYE')}</sharedProfiles></catalogue>`);

        expect(convertCatalogueText(text).catalogFile.cards[0].stats.abilities).toMatchObject([{name: 'Weather Eye'}]);
    });

    it.each([
        ['cards.cat is truncated', CATALOGUE.text.slice(0, 500)],
        ['cards.cat is not well-formed XML at line 3', CATALOGUE.text.replace('<sharedSelectionEntries>', '<sharedSelectionEntries>R&D')],
        ['cards.cat is not a BattleScribe data file', '<!DOCTYPE html><html><body><br></body></html>'],
        ['both files have the root element <gameSystem>', GAME_SYSTEM.text],
        ['cards.cat belongs to the game system "other"', CATALOGUE.text.replace('"halcyon"', '"other"')],
        ['the files describe another game', CATALOGUE.text.replaceAll('typeName="  Character"', 'typeName="Vehicle"')],
    ])('throws: %s', (expectedMessage, text) => {
        expect(() => convertCatalogueText(text)).toThrow(expectedMessage);
    });
});

describe('importing a conversion again', () => {
    it.each([
        ['cards', {exportCode: '90010101', imagePath: 'cards/stormcaller.jpg'}],
        ['affiliations', {color: '#2563d9'}],
        ['glossaryTerms', {aliases: ['Drenched'], rulesLink: 'conditions'}],
    ])('keeps what editors added to %s: %j', (table, editedFields) => {
        const {catalogFile} = convertBattleScribe([GAME_SYSTEM, CATALOGUE]);
        const storedTables = parseCatalogFile(catalogFile);
        Object.assign(storedTables[table][0], editedFields);

        const {diffsByTable} = planImport(storedTables, catalogFile, false);

        expect(diffsByTable[table].unchanged[0]).toMatchObject(editedFields);
    });
});

describe('catalog:convert', () => {
    async function runConversion(options) {
        const directory = await createTemporaryDirectory({'My Game.gst': GAME_SYSTEM.text, 'My Cards.cat': `\ufeff${CATALOGUE.text}`});
        return {directory, ...(await runScript('convertCatalog', ['My Game.gst', 'My Cards.cat', ...options], {directory}))};
    }

    it('writes a catalog file that has no problems', async () => {
        const {directory} = await runConversion(['--output', 'game.json']);

        const tables = parseCatalogFile(JSON.parse(await readFile(path.join(directory, 'game.json'), 'utf8')));
        expect(tables.cards).toHaveLength(3);
        expect(findCatalogProblems(tables)).toEqual([]);
    });

    it('lists what it skipped and why', async () => {
        const {stdout} = await runConversion(['--output', 'game.json']);

        expect(stdout).toContain('Skipped (1): stats.timing must be one of active, reactive, either, received "sometimes"\n  TAXI\n');
    });

    it('says that the result has no export codes', async () => {
        expect((await runConversion(['--output', 'game.json'])).stdout).toContain('BattleScribe data has no export codes');
    });

    it('requires --output', async () => {
        expect(await runConversion([])).toMatchObject({exitCode: 2, stderr: expect.stringContaining('option --output is required')});
    });

    it('does not overwrite an input file', async () => {
        expect(await runConversion(['--output', 'My Cards.cat'])).toMatchObject({
            exitCode: 1,
            stderr: expect.stringContaining('must not be one of the input files'),
        });
    });
});
