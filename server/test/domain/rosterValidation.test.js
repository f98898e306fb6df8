import {describe, expect, it} from 'vitest';
import {CLASSIC_FORMAT} from '../../domain/rosterFormats.js';
import {validateRoster} from '../../domain/rosterValidation.js';

const NO_CUSTOM_CARDS = new Map();

function buildIds(prefix, count) {
    return Array.from({length: count}, (_value, index) => `${prefix}-${index + 1}`);
}

function indexById(rows) {
    return new Map(rows.map((row) => [row.id, row]));
}

function buildCards(prefix, kind) {
    return buildIds(prefix, 11).map((id) => ({id, kind, restrictionAffiliationIds: []}));
}

function buildCatalog(formatOverrides = {}) {
    return {
        affiliationsById: indexById([{id: 'skywatch'}, {id: 'wildkin'}]),
        charactersById: indexById(buildIds('character', 11).map((id) => ({id, cardIds: [`stat-${id}`]}))),
        cardsById: indexById([
            ...buildCards('stat-character', 'stat'),
            ...buildCards('tactic', 'tactic'),
            ...buildCards('secure', 'crisis_secure'),
            ...buildCards('extract', 'crisis_extract'),
            {id: 'tactic-wildkin', kind: 'tactic', restrictionAffiliationIds: ['wildkin']},
        ]),
        rosterFormatsById: indexById([{...CLASSIC_FORMAT, id: 'event', name: 'Event', ...formatOverrides}]),
        retiredCharactersById: indexById([{id: 'character-retired'}]),
        retiredCardsById: indexById([{id: 'extract-retired', kind: 'crisis_extract'}]),
    };
}

function buildCharacterRefs(ids) {
    return ids.map((id) => ({id, custom: false}));
}

function buildContent(overrides = {}) {
    return {
        affiliationId: 'skywatch',
        formatId: null,
        characterRefs: buildCharacterRefs(['character-1']),
        tacticCardIds: [],
        crisisCardIds: [...buildIds('secure', 3), ...buildIds('extract', 3)],
        ...overrides,
    };
}

function validateContent(overrides, catalog = buildCatalog()) {
    return validateRoster(buildContent(overrides), catalog, NO_CUSTOM_CARDS);
}

describe('validateRoster in the Classic format', () => {
    it('accepts one character with 3 Secure and 3 Extract crises', () => {
        expect(validateContent({})).toEqual({status: 'valid', problems: []});
    });

    it('accepts 10 characters and 10 tactics', () => {
        expect(validateContent({characterRefs: buildCharacterRefs(buildIds('character', 10)), tacticCardIds: buildIds('tactic', 10)}).status).toBe('valid');
    });

    it('marks a roster without characters incomplete', () => {
        expect(validateContent({characterRefs: []})).toMatchObject({status: 'incomplete', problems: [{code: 'no_characters'}]});
    });

    it('marks a roster with a missing crisis incomplete', () => {
        expect(validateContent({crisisCardIds: [...buildIds('secure', 3), ...buildIds('extract', 2)]})).toEqual({
            status: 'incomplete',
            problems: [{code: 'too_few_crises', section: 'extract', count: 2, limit: 3}],
        });
    });

    it.each([
        ['characters', {characterRefs: buildCharacterRefs(buildIds('character', 11))}],
        ['tactics', {tacticCardIds: buildIds('tactic', 11)}],
        ['secure', {crisisCardIds: [...buildIds('secure', 4), ...buildIds('extract', 3)]}],
    ])('rejects too many cards in %s', (section, overrides) => {
        expect(validateContent(overrides)).toMatchObject({status: 'invalid', problems: [{code: 'too_many_cards', section}]});
    });

    it.each([
        ['character-1', {characterRefs: buildCharacterRefs(['character-1', 'character-1'])}],
        ['tactic-1', {tacticCardIds: ['tactic-1', 'tactic-1']}],
        ['secure-1', {crisisCardIds: ['secure-1', ...buildIds('secure', 2), ...buildIds('extract', 3)]}],
    ])('rejects a duplicate of %s', (id, overrides) => {
        expect(validateContent(overrides).problems).toMatchObject([{code: 'duplicate_card', reference: {id}}]);
    });

    it.each(['skywatch', null])('rejects a tactic of another affiliation when affiliationId is %s', (affiliationId) => {
        expect(validateContent({affiliationId, tacticCardIds: ['tactic-wildkin']})).toMatchObject({
            status: 'invalid',
            problems: [{code: 'affiliation_required', affiliationIds: ['wildkin']}],
        });
    });

    it("accepts a tactic of the roster's affiliation", () => {
        expect(validateContent({affiliationId: 'wildkin', tacticCardIds: ['tactic-wildkin']}).status).toBe('valid');
    });

    it('rejects a crisis in tacticCardIds', () => {
        expect(validateContent({tacticCardIds: ['secure-4']}).problems).toMatchObject([{code: 'card_kind_mismatch'}]);
    });
});

describe('validateRoster after a catalog change', () => {
    it('flags a retired character', () => {
        expect(validateContent({characterRefs: buildCharacterRefs(['character-retired'])})).toMatchObject({
            status: 'invalid',
            problems: [{code: 'card_retired'}],
        });
    });

    it('flags a character whose main card was removed', () => {
        const catalog = buildCatalog();
        catalog.cardsById.delete('stat-character-1');

        expect(validateContent({}, catalog).problems).toMatchObject([{code: 'card_retired', reference: {id: 'character-1'}}]);
    });

    it('counts a retired crisis in its own section', () => {
        const crisisCardIds = [...buildIds('secure', 3), ...buildIds('extract', 2), 'extract-retired'];

        expect(validateContent({crisisCardIds}).problems).toMatchObject([{code: 'card_retired', reference: {section: 'extract'}}]);
    });

    it('distinguishes a card that the catalog never had', () => {
        expect(validateContent({tacticCardIds: ['tactic-newer']}).problems).toMatchObject([{code: 'card_unknown'}]);
    });

    it('flags a removed affiliation', () => {
        expect(validateContent({affiliationId: 'removed'}).problems).toEqual([{code: 'affiliation_retired', affiliationId: 'removed'}]);
    });

    it('flags a removed format', () => {
        expect(validateContent({formatId: 'removed'}).problems).toEqual([{code: 'format_retired', formatId: 'removed'}]);
    });
});

describe('validateRoster with custom cards', () => {
    const content = buildContent({characterRefs: [{id: 'custom-1', custom: true}]});

    it('accepts an existing custom card', () => {
        expect(validateRoster(content, buildCatalog(), indexById([{id: 'custom-1'}])).status).toBe('valid');
    });

    it('flags a deleted custom card', () => {
        expect(validateRoster(content, buildCatalog(), NO_CUSTOM_CARDS)).toMatchObject({status: 'invalid', problems: [{code: 'custom_card_deleted'}]});
    });
});

describe('validateRoster in a catalog format', () => {
    it("applies the format's counts", () => {
        const catalog = buildCatalog({secureCrisisCount: 5});

        expect(validateContent({formatId: 'event'}, catalog).problems).toEqual([{code: 'too_few_crises', section: 'secure', count: 3, limit: 5}]);
    });

    it('accepts any tactic when enforcesTacticAffiliation is false', () => {
        const catalog = buildCatalog({enforcesTacticAffiliation: false});

        expect(validateContent({formatId: 'event', tacticCardIds: ['tactic-wildkin']}, catalog).status).toBe('valid');
    });

    it('rejects a character whose card is banned', () => {
        const catalog = buildCatalog({bannedCardIds: ['stat-character-1']});

        expect(validateContent({formatId: 'event'}, catalog).problems).toMatchObject([{code: 'card_banned', reference: {id: 'character-1'}}]);
    });

    it.each([
        [2, []],
        [3, [{code: 'too_many_restricted', count: 3, limit: 2}]],
    ])('compares %i restricted cards with maxRestrictedCount', (restrictedCount, expectedProblems) => {
        const catalog = buildCatalog({maxRestrictedCount: 2, restrictedCardIds: buildIds('tactic', 3)});

        expect(validateContent({formatId: 'event', tacticCardIds: buildIds('tactic', restrictedCount)}, catalog).problems).toMatchObject(expectedProblems);
    });
});
