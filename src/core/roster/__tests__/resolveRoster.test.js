import {buildCatalog, buildCharacter, buildErrata, buildTacticCard} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterContent, buildRosterTables, EXTRACT_IDS, SECURE_IDS} from 'test/builders/roster';
import {resolveRoster} from '../resolveRoster';

function resolveContent(contentOverrides, tableOverrides) {
    return resolveRoster(buildRosterContent(contentOverrides), buildCatalog(buildRosterTables(tableOverrides)), new Map());
}

describe('resolveRoster', () => {
    it('lists characters, tactics, Secure crises and then Extract crises', () => {
        const {items} = resolveContent({crisisCardIds: [EXTRACT_IDS[0], SECURE_IDS[0]]});

        expect(items.map(({entry}) => entry.name)).toEqual(['Stormcaller', 'Air Cover', 'Ion Storm Hits the Grid', 'Vault Breach Downtown']);
    });

    it('attaches a problem to its card', () => {
        const {sections} = resolveContent({tacticCardIds: ['tactic-air-cover', 'tactic-call-the-hunt']});

        expect(sections.tactics).toMatchObject([{problem: null}, {problem: {code: 'affiliation_required'}, isAvailable: true}]);
    });

    it('names a retired tactic', () => {
        const row = buildTacticCard({name: 'Smoke Screen'});
        const {sections} = resolveContent({tacticCardIds: [row.id]}, {deletedRows: [{table: 'cards', id: row.id, row}]});

        expect(sections.tactics).toMatchObject([{entry: {name: 'Smoke Screen', cardId: null}, isAvailable: false}]);
    });

    it('names a retired character', () => {
        const row = buildCharacter({name: 'Apogee'});
        const {sections} = resolveContent({characterRefs: buildCharacterRefs([row.id])}, {deletedRows: [{table: 'characters', id: row.id, row}]});

        expect(sections.characters).toMatchObject([{entry: {name: 'Apogee'}, problem: {code: 'card_retired'}}]);
    });

    it('keeps an item for a deleted custom card', () => {
        const {sections} = resolveContent({characterRefs: [{id: 'custom-1', custom: true}]});

        expect(sections.characters).toMatchObject([{entry: {name: ''}, problem: {code: 'custom_card_deleted'}}]);
    });

    it('gives duplicates different keys', () => {
        const {sections} = resolveContent({tacticCardIds: ['tactic-downlink', 'tactic-downlink']});

        expect(sections.tactics[0].key).not.toBe(sections.tactics[1].key);
    });

    it.each([
        [1, 'stat-stormcaller'],
        [2, null],
    ])('compares catalogVersion %i with the latest errata, of version 2', (catalogVersion, expectedCardId) => {
        const {sections} = resolveContent({catalogVersion}, {version: 3, errata: [buildErrata({version: 2}), buildErrata({id: 'earlier', version: 1})]});

        expect(sections.characters[0].updatedCardId).toBe(expectedCardId);
    });
});
