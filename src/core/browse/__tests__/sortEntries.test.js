import {resolveSortOrder, sortEntries} from '../sortEntries';

function sortNames(entries, sortOrder) {
    return sortEntries(entries, sortOrder).map(({name}) => name);
}

describe('sortEntries', () => {
    const entries = [
        {name: 'Old Fang', threat: 3, updatedAt: '2026-01-01T00:00:00.000Z'},
        {name: 'Stormcaller', threat: 10, updatedAt: '2026-01-01T00:00:00.000Z'},
        {name: 'Thornhart', threat: 2, updatedAt: '2026-02-01T00:00:00.000Z'},
        {name: 'Kestrel', threat: 3, updatedAt: '2026-01-01T00:00:00.000Z'},
    ];

    it('ignores case, accents and punctuation in names', () => {
        expect(sortNames([{name: 'Fang'}, {name: '“Go!”'}, {name: 'Élan'}, {name: 'dusk'}])).toEqual(['dusk', 'Élan', 'Fang', '“Go!”']);
    });

    it('compares numbers in names by value', () => {
        expect(sortNames([{name: 'Drone 10'}, {name: 'Drone 2'}])).toEqual(['Drone 2', 'Drone 10']);
    });

    it.each([
        ['threatAscending', ['Thornhart', 'Kestrel', 'Old Fang', 'Stormcaller']],
        ['threatDescending', ['Stormcaller', 'Kestrel', 'Old Fang', 'Thornhart']],
        ['updated', ['Thornhart', 'Kestrel', 'Old Fang', 'Stormcaller']],
    ])('sorts by %s, then by name', (sortOrder, expectedNames) => {
        expect(sortNames(entries, sortOrder)).toEqual(expectedNames);
    });
});

describe('resolveSortOrder', () => {
    it('falls back to name order for entries that have no threat', () => {
        expect(resolveSortOrder('threatAscending', 'tactic')).toBe('name');
    });
});
