import {formatAttackRange, parseAttackRange} from '../attackRange';

describe('parseAttackRange', () => {
    it.each([
        ['3', 'range', '3'],
        ['B3', 'beam', '3'],
        [' a2 ', 'area', '2'],
    ])('parses %p as %s %s', (range, shape, distance) => {
        expect(parseAttackRange(range)).toEqual({shape, distance});
    });

    it.each(['A*', '-'])('keeps the unknown notation %p', (range) => {
        expect(parseAttackRange(range)).toEqual({shape: 'range', distance: range});
    });
});

describe('formatAttackRange', () => {
    it.each(['3', 'B3', 'A2', 'A*'])('restores the parsed range %p', (range) => {
        expect(formatAttackRange(parseAttackRange(range))).toBe(range);
    });
});
