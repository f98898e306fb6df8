import {countResultsByKind, filterResults, groupResults} from '../catalogResults';
import {createSearchIndex} from '../createSearchIndex';
import {searchItems} from '../searchItems';

function buildResult(type, fields) {
    return {item: {type, ...fields}};
}

/** An item is its own search fields. */
function findSectionNames(items, queryText) {
    const index = createSearchIndex(items, (item) => item);
    return groupResults(searchItems(index, queryText)).map(({name}) => name);
}

describe('filterResults', () => {
    const filters = [{facet: 'threat', value: 3}];
    const matchingResult = buildResult('character', {threat: 3});

    it('keeps only the entries that satisfy the filters', () => {
        const results = [matchingResult, buildResult('character', {threat: 4}), buildResult('tactic'), buildResult('term')];

        expect(filterResults(results, filters)).toEqual([matchingResult]);
    });

    it('filters errata by their card', () => {
        const errataResult = buildResult('errata', {entry: matchingResult.item});

        expect(filterResults([errataResult], filters)).toEqual([errataResult]);
    });
});

describe('countResultsByKind', () => {
    it('counts cheatsheets as rules', () => {
        expect(countResultsByKind([buildResult('rules'), buildResult('cheatsheet')])).toContainEqual({kind: 'rules', count: 2});
    });
});

describe('groupResults', () => {
    it.each([
        ['an alter ego', {type: 'character', aliases: ['Ida Storm']}, 'names'],
        ['an ability', {type: 'character', labels: ['Storm Front']}, 'cardText'],
        ['a misspelled name', {type: 'tactic', name: 'Stork'}, 'typos'],
        ['the exact glossary term', {type: 'term', name: 'Storm'}, 'names'],
        ['the start of a glossary term', {type: 'term', name: 'Storm Token'}, 'names'],
        ['a later word of a glossary term', {type: 'term', name: 'Ion Storm'}, 'rules'],
        ['an affiliation’s member', {type: 'character', tags: [['Storm Court']]}, 'tags'],
        ['a cheatsheet', {type: 'cheatsheet', name: 'Storm'}, 'rules'],
        ['a miniature', {type: 'miniature', name: 'Storm'}, 'products'],
    ])('chooses the section of %s', (_description, item, expectedSection) => {
        expect(findSectionNames([item], 'storm')).toEqual([expectedSection]);
    });

    it('lists the members of an affiliation that has "of the" in its name', () => {
        const items = [
            {type: 'affiliation', name: 'Court of the Storm'},
            {type: 'character', tags: [['Court of the Storm']], texts: ['Push one of the tokens.']},
            {type: 'miniature', tags: [['Court of the Storm']]},
        ];

        expect(findSectionNames(items, 'court of the storm')).toEqual(['names', 'tags', 'products']);
    });

    it('lists the start of a glossary term with the rules when a card has the name', () => {
        const items = [
            {type: 'term', name: 'Storm Token'},
            {type: 'character', name: 'Stormcaller'},
        ];

        expect(findSectionNames(items, 'storm')).toEqual(['names', 'rules']);
    });

    it('lists an ability name before a rules heading and a miniature', () => {
        const items = [
            {type: 'miniature', name: 'Stormcaller'},
            {type: 'rules', name: 'Storm'},
            {type: 'character', labels: ['Firestorm']},
        ];

        expect(findSectionNames(items, 'storm')).toEqual(['cardText', 'rules', 'products']);
    });

    it('lists a rules heading before card text that only mentions it', () => {
        const items = [
            {type: 'tactic', texts: ['Ignore line of sight.']},
            {type: 'rules', name: 'Line of Sight'},
        ];

        expect(findSectionNames(items, 'line of sight')).toEqual(['rules', 'cardText']);
    });

    it('lists a box set before card text that has the query inside a word', () => {
        const items = [
            {type: 'crisis', texts: ['Score 1.']},
            {type: 'boxSet', name: 'Core Set'},
        ];

        expect(findSectionNames(items, 'core')).toEqual(['products', 'cardText']);
    });
});
