import {countResultsByKind, filterResults, groupResults} from '../catalogResults';

function buildResult(type, matchType = 'name', fields = {}) {
    return {item: {type, ...fields}, matchType};
}

function getSectionNames(results) {
    return groupResults(results).map(({name}) => name);
}

describe('filterResults', () => {
    const filters = [{facet: 'threat', value: 3}];
    const matchingResult = buildResult('character', 'name', {threat: 3});

    it('keeps only the entries that satisfy the filters', () => {
        const results = [matchingResult, buildResult('character', 'name', {threat: 4}), buildResult('tactic'), buildResult('term')];

        expect(filterResults(results, filters)).toEqual([matchingResult]);
    });

    it('filters errata by their card', () => {
        const errataResult = buildResult('errata', 'text', {entry: matchingResult.item});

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
        ['character', 'alias', 'names'],
        ['character', 'label', 'cardText'],
        ['tactic', 'typo', 'typos'],
        ['term', 'name', 'names'],
        ['term', 'text', 'rules'],
        ['cheatsheet', 'name', 'rules'],
        ['miniature', 'name', 'products'],
    ])('puts a %s with a %s match in %s', (type, matchType, expectedSection) => {
        expect(getSectionNames([buildResult(type, matchType)])).toEqual([expectedSection]);
    });

    it('lists card text before a better-ranked miniature', () => {
        const results = [buildResult('character'), buildResult('miniature'), buildResult('tactic', 'text')];

        expect(getSectionNames(results)).toEqual(['names', 'cardText', 'products']);
    });

    it('starts with the section of the best result', () => {
        expect(getSectionNames([buildResult('boxSet'), buildResult('tactic', 'text')])).toEqual(['products', 'cardText']);
    });
});
