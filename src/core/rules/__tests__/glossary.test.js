import {buildGlossaryTerm} from 'test/builders/catalog';
import {groupByInitial, sortGlossaryTerms} from '../glossary';

it('sorts terms without regard to case or accents', () => {
    const glossaryTerms = ['Flight', 'Élite', 'dazed'].map((term) => buildGlossaryTerm({term}));

    expect(sortGlossaryTerms(glossaryTerms).map(({term}) => term)).toEqual(['dazed', 'Élite', 'Flight']);
});

it('groups an accented initial with its letter and a digit under #', () => {
    const groups = groupByInitial([{name: '2 actions'}, {name: 'Élite'}, {name: 'energy'}]);

    expect(groups.map(({initial, items}) => [initial, items.length])).toEqual([
        ['#', 1],
        ['E', 2],
    ]);
});
