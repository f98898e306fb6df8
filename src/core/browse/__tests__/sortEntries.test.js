import {applySortOrder, resolveSortOrder} from '../sortEntries';

describe('applySortOrder', () => {
    const entries = [
        {name: 'Kestrel', threat: 3, updatedAt: '2026-01-01T00:00:00.000Z'},
        {name: 'Old Fang', threat: 3, updatedAt: '2026-01-01T00:00:00.000Z'},
        {name: 'Stormcaller', threat: 10, updatedAt: '2026-01-01T00:00:00.000Z'},
        {name: 'Thornhart', threat: 2, updatedAt: '2026-02-01T00:00:00.000Z'},
    ];

    it.each([
        ['threatAscending', ['Thornhart', 'Kestrel', 'Old Fang', 'Stormcaller']],
        ['threatDescending', ['Stormcaller', 'Kestrel', 'Old Fang', 'Thornhart']],
        ['updated', ['Thornhart', 'Kestrel', 'Old Fang', 'Stormcaller']],
    ])('sorts by %s, then by name', (sortOrder, expectedNames) => {
        expect(applySortOrder(entries, sortOrder).map(({name}) => name)).toEqual(expectedNames);
    });
});

describe('resolveSortOrder', () => {
    it('falls back to name order for entries that have no threat', () => {
        expect(resolveSortOrder('threatAscending', 'tactic')).toBe('name');
    });
});
