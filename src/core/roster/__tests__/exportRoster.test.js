import {createEntry} from 'core/catalog/entries';
import {buildCatalog} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterContent, buildRosterTables, EXTRACT_IDS, SECURE_IDS} from 'test/builders/roster';
import {exportForTabletop, exportForTournament} from '../exportRoster';
import {resolveRoster} from '../resolveRoster';

const CUSTOM_ENTRY = createEntry('character', {id: 'custom-1', name: 'Tin Jackal', threat: 3}, {isCustom: true});

function exportContent(exportRoster, contentOverrides, tables = buildRosterTables()) {
    const catalog = buildCatalog(tables);
    const content = buildRosterContent({
        characterRefs: [...buildCharacterRefs(['stormcaller']), {id: CUSTOM_ENTRY.id, custom: true}],
        crisisCardIds: [EXTRACT_IDS[0], SECURE_IDS[0]],
        ...contentOverrides,
    });
    return exportRoster(resolveRoster(content, catalog, new Map([[CUSTOM_ENTRY.id, CUSTOM_ENTRY]])), catalog);
}

function buildTablesWithoutTacticCodes() {
    const tables = buildRosterTables();
    return {...tables, cards: tables.cards.map((card) => (card.kind === 'tactic' ? {...card, exportCode: null} : card))};
}

describe('exportForTabletop', () => {
    it('writes the name and then one line a card', () => {
        expect(exportContent(exportForTabletop).text.split('\n')).toEqual([
            'League night',
            'Stormcaller [00100101]',
            'Tin Jackal (custom)',
            'Air Cover [00100201]',
            'Ion Storm Hits the Grid [00100301]',
            'Vault Breach Downtown [00100401]',
        ]);
    });

    it('writes only the name of a card without a code', () => {
        expect(exportContent(exportForTabletop, {}, buildTablesWithoutTacticCodes()).text).toContain('\nAir Cover\n');
    });

    it('names the cards that have no code', () => {
        expect(exportContent(exportForTabletop, {}, buildTablesWithoutTacticCodes()).omittedNames).toEqual(['Tin Jackal', 'Air Cover']);
    });

    it('appends the alter ego to a shared name', () => {
        expect(exportContent(exportForTabletop, {characterRefs: buildCharacterRefs(['vigil-heir'])}).text).toContain('\nVigil (Noor Haddad) [00100111]\n');
    });
});

describe('exportForTournament', () => {
    it('writes headings, leader marks, threat and the roster code', () => {
        expect(exportContent(exportForTournament).text.split('\n\n')).toEqual([
            'League night',
            'Characters (1)\n* Stormcaller (4)',
            'Team Tactics (1)\nAir Cover',
            'Secure Crisis\nIon Storm Hits the Grid (18)',
            'Extract Crisis\nVault Breach Downtown (17)',
            '00100101,00100201,00100301,00100401',
        ]);
    });

    it('names the custom cards that it omits', () => {
        expect(exportContent(exportForTournament).omittedNames).toEqual(['Tin Jackal']);
    });

    it('has no roster code when a listed card has no code', () => {
        expect(exportContent(exportForTournament, {}, buildTablesWithoutTacticCodes())).toMatchObject({
            rosterCode: null,
            text: expect.stringMatching(/\(17\)$/),
        });
    });
});
