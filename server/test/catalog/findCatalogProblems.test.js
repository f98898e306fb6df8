import {describe, expect, it} from 'vitest';
import {formatProblem} from '../../src/catalog/CatalogError.js';
import {findCatalogProblems} from '../../src/catalog/check/findCatalogProblems.js';
import {
    buildAbility,
    buildCatalogFile,
    buildCharacter,
    buildCompleteCatalogFile,
    buildGlossaryTerm,
    buildRulesDoc,
    buildStatCard,
    buildTacticCard,
} from '../support/catalogBuilders.js';

function listProblems(tables) {
    return findCatalogProblems(buildCatalogFile(tables)).map(formatProblem);
}

function listLinkProblems(href) {
    return listProblems({
        cards: [buildTacticCard()],
        rulesDocs: [
            buildRulesDoc({bodyMarkdown: '## Cover\n## Cover\n## **Spending** {power}'}),
            buildRulesDoc({id: 'turns', bodyMarkdown: `## Actions\n\n- See [this](${href}).`}),
        ],
    });
}

describe('findCatalogProblems', () => {
    it('finds none in a consistent catalog', () => {
        expect(listProblems(buildCompleteCatalogFile())).toEqual([]);
    });

    it.each([
        ['affiliations', ['characters.affiliationIds', 'cards.restrictionAffiliationIds']],
        ['characters', ['affiliations.leaderIds', 'cards.characterId', 'miniatures.characterIds']],
        ['cards', ['characters.cardIds', 'errata.cardId', 'boxSets.cardIds', 'rosterFormats.restrictedCardIds', 'rosterFormats.bannedCardIds']],
        ['miniatures', ['boxSets.miniatureIds']],
    ])('reports every dangling reference to %s', (emptyTable, expectedFields) => {
        const problems = findCatalogProblems(buildCompleteCatalogFile({[emptyTable]: []}));

        expect(new Set(problems.map(({table, field}) => `${table}.${field}`))).toEqual(new Set(expectedFields));
    });

    it('reports malformed stats', () => {
        expect(listProblems({cards: [buildTacticCard({stats: {timing: 'active'}})]})).toEqual([
            'cards "tactic-air-cover": stats.abilities must be an array, received nothing',
        ]);
    });

    it('reports an unknown symbol once for each field', () => {
        const cards = [buildStatCard({abilities: [buildAbility({text: '{Power} {pwer} {pwer}'})]})];

        expect(listProblems({characters: [buildCharacter()], cards})).toEqual([
            'cards "stat-stormcaller": stats.abilities[0].text contains the unknown symbol {pwer}',
        ]);
    });

    it.each([
        ['threat is 4, but its main card "stat-stormcaller" has threat 5', buildCharacter(), [buildStatCard({threat: 5})]],
        ['cardIds is empty', buildCharacter({cardIds: []}), []],
        ['which is not a stat card', buildCharacter({cardIds: ['tactic-air-cover']}), [buildTacticCard()]],
        ['whose cardIds do not include this card', buildCharacter(), [buildStatCard(), buildStatCard({id: 'stat-second-form'})]],
    ])('reports a character that disagrees with its cards: %s', (expectedMessage, character, cards) => {
        expect(listProblems({characters: [character], cards})).toEqual([expect.stringContaining(expectedMessage)]);
    });

    it.each(['attacks', 'attacks#cover-2', 'attacks#spending-power', '#actions', 'card:tactic-air-cover', 'https://example.com'])(
        'accepts a link to %s',
        (href) => {
            expect(listLinkProblems(href)).toEqual([]);
        },
    );

    it.each([
        ['movement', '"movement" is not in rulesDocs'],
        ['attacks#cover-3', '"attacks" has no heading "cover-3"'],
        ['#cover', '"turns" has no heading "cover"'],
        ['card:missing', '"missing" is not in cards'],
        ['http://example.com', 'the target must be a rules document, a card or an https URL'],
    ])('reports a link to %s', (href, expectedReason) => {
        expect(listLinkProblems(href)).toEqual([`rulesDocs "turns": bodyMarkdown links to "${href}", but ${expectedReason}`]);
    });

    it.each(['##Push & pull', '<H2 class="title">Push <b>&amp;</b> pull</H2>'])('accepts a link to the pasted heading %s', (heading) => {
        expect(listProblems({rulesDocs: [buildRulesDoc({bodyMarkdown: `${heading}\n\nSee [this](#push-pull).`})]})).toEqual([]);
    });

    it('reports a broken link in pasted HTML', () => {
        expect(listProblems({rulesDocs: [buildRulesDoc({bodyMarkdown: "<p>See <a class='link' href='movement'>this</a>.</p>"})]})).toEqual([
            expect.stringContaining('links to "movement"'),
        ]);
    });

    it.each(['<!-- <a href="movement">this</a> -->', '`<a href="movement">this</a>`'])('ignores the link in %s', (bodyMarkdown) => {
        expect(listProblems({rulesDocs: [buildRulesDoc({bodyMarkdown})]})).toEqual([]);
    });

    it('reports the broken rulesLink of a glossary term', () => {
        expect(listProblems({glossaryTerms: [buildGlossaryTerm({rulesLink: 'attacks'})]})).toEqual([
            'glossaryTerms "term-shock": rulesLink links to "attacks", but "attacks" is not in rulesDocs',
        ]);
    });
});
