import {buildCatalog} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterContent, buildRosterTables, EXTRACT_IDS, SECURE_IDS} from 'test/builders/roster';
import {addReference, moveCharacter, removeReference} from '../editRoster';

const catalog = buildCatalog(buildRosterTables());

function buildReference(section, id, isCustom = false) {
    return {section, id, isCustom};
}

describe('addReference', () => {
    it('appends a character', () => {
        const {content} = addReference(buildRosterContent(), buildReference('characters', 'kestrel'), catalog);

        expect(content.characterRefs).toEqual(buildCharacterRefs(['stormcaller', 'kestrel']));
    });

    it('inserts at an index', () => {
        const {content} = addReference(buildRosterContent(), buildReference('tactics', 'tactic-downlink'), catalog, 0);

        expect(content.tacticCardIds).toEqual(['tactic-downlink', 'tactic-air-cover']);
    });

    it('marks a custom card', () => {
        const {content} = addReference(buildRosterContent({characterRefs: []}), buildReference('characters', 'custom-1', true), catalog);

        expect(content.characterRefs).toEqual([{id: 'custom-1', custom: true}]);
    });

    it('refuses an 11th character', () => {
        const characterIds = catalog.characters.map(({id}) => id);
        const content = buildRosterContent({characterRefs: buildCharacterRefs(characterIds.slice(0, 10))});

        expect(addReference(content, buildReference('characters', characterIds[10]), catalog)).toEqual({
            content,
            refusal: {code: 'section_full', section: 'characters', limit: 10},
        });
    });

    it('refuses a duplicate', () => {
        expect(addReference(buildRosterContent(), buildReference('characters', 'stormcaller'), catalog).refusal).toEqual({code: 'duplicate_card'});
    });

    it('counts Secure and Extract crises separately', () => {
        const content = buildRosterContent({crisisCardIds: SECURE_IDS.slice(0, 3)});

        expect(addReference(content, buildReference('extract', EXTRACT_IDS[0]), catalog).refusal).toBeNull();
    });

    it("takes the limit from the roster's format", () => {
        expect(addReference(buildRosterContent({formatId: 'event'}), buildReference('secure', SECURE_IDS[3]), catalog).refusal).toBeNull();
    });
});

describe('removeReference', () => {
    it('removes only the referenced crisis', () => {
        const content = buildRosterContent({crisisCardIds: [SECURE_IDS[0], EXTRACT_IDS[0]]});

        expect(removeReference(content, buildReference('extract', EXTRACT_IDS[0])).crisisCardIds).toEqual([SECURE_IDS[0]]);
    });

    it('leaves one copy of a duplicate', () => {
        const content = buildRosterContent({tacticCardIds: ['tactic-downlink', 'tactic-downlink']});

        expect(removeReference(content, buildReference('tactics', 'tactic-downlink')).tacticCardIds).toEqual(['tactic-downlink']);
    });
});

describe('moveCharacter', () => {
    it.each([
        [0, 2, ['kestrel', 'elan', 'stormcaller']],
        [2, 1, ['stormcaller', 'elan', 'kestrel']],
    ])('moves index %i to index %i', (fromIndex, toIndex, expectedIds) => {
        const content = buildRosterContent({characterRefs: buildCharacterRefs(['stormcaller', 'kestrel', 'elan'])});

        expect(moveCharacter(content, fromIndex, toIndex).characterRefs).toEqual(buildCharacterRefs(expectedIds));
    });
});
