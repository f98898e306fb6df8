import fc from 'fast-check';
import {buildCatalog} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterContent, buildRosterTables, EXTRACT_IDS, SECURE_IDS} from 'test/builders/roster';
import {exportForTabletop, exportForTournament} from '../../exportRoster';
import {resolveRoster} from '../../resolveRoster';
import {buildImportedRoster} from '../buildImportedRoster';
import {readRosterText} from '../readRosterText';

const RUN_OPTIONS = {seed: 20260314, numRuns: 300};

const tables = buildRosterTables();
const codedCatalog = buildCatalog(tables);
const codelessCatalog = buildCatalog({...tables, cards: tables.cards.map((card) => ({...card, exportCode: null}))});

function listEntryIds(type) {
    return codedCatalog.entriesByType[type].map(({id}) => id);
}

function createContentArbitrary({name, excludedIds = []}) {
    const createIdsArbitrary = (ids, minLength) => {
        const includedIds = ids.filter((id) => !excludedIds.includes(id));
        return fc.shuffledSubarray(includedIds, {minLength, maxLength: Math.min(10, includedIds.length)});
    };
    return fc
        .record({
            name,
            characterRefs: createIdsArbitrary(listEntryIds('character'), 1).map(buildCharacterRefs),
            tacticCardIds: createIdsArbitrary(listEntryIds('tactic'), 0),
            crisisCardIds: createIdsArbitrary([...SECURE_IDS, ...EXTRACT_IDS], 1),
        })
        .map(buildRosterContent);
}

function assertRoundTrip(exportRoster, catalog, contentArbitrary) {
    const listReferences = (content) => resolveRoster(content, catalog, new Map()).items.map(({reference}) => reference);

    fc.assert(
        fc.property(contentArbitrary, (content) => {
            const {text} = exportRoster(resolveRoster(content, catalog, new Map()), catalog);
            const importedRoster = buildImportedRoster(readRosterText(text, catalog, []), {}, catalog);

            expect(importedRoster).toMatchObject({skippedItems: [], unansweredCount: 0});
            expect(listReferences(importedRoster.content)).toEqual(listReferences(content));
        }),
        RUN_OPTIONS,
    );
}

describe('export then import', () => {
    const anyName = fc.oneof(
        fc.constantFrom('Tactics', 'Characters', 'Kestrel (custom)', '20260314', ...tables.cards.map(({name}) => name)),
        fc.string({unit: 'grapheme', minLength: 1, maxLength: 30}),
        fc.string({minLength: 1, maxLength: 30}),
    );

    it.each([
        ['virtual tabletop format', exportForTabletop, codedCatalog],
        ['tournament format', exportForTournament, codedCatalog],
        ['tournament format without codes', exportForTournament, codelessCatalog],
    ])('returns the same cards in order in the %s', (_description, exportRoster, catalog) => {
        assertRoundTrip(exportRoster, catalog, createContentArbitrary({name: anyName}));
    });

    // With neither codes nor headings, a name that a character and a tactic share is a question for the player.
    it('returns the same cards in order in the virtual tabletop format without codes', () => {
        assertRoundTrip(
            exportForTabletop,
            codelessCatalog,
            createContentArbitrary({name: fc.constant('League night'), excludedIds: ['kestrel', 'tactic-kestrel']}),
        );
    });
});
