import fc from 'fast-check';
import {mergeByName, sortByName} from '../nameOrder';

function sortNames(names) {
    return sortByName(names.map((name) => ({name}))).map(({name}) => name);
}

describe('sortByName', () => {
    it('ignores case, accents and punctuation', () => {
        expect(sortNames(['Fang', '“Go!”', 'Élan', 'dusk'])).toEqual(['dusk', 'Élan', 'Fang', '“Go!”']);
    });

    it('compares numbers by value', () => {
        expect(sortNames(['Drone 10', 'Drone 2'])).toEqual(['Drone 2', 'Drone 10']);
    });
});

describe('mergeByName', () => {
    it('equals a sort of both arrays', () => {
        const name = fc.constantFrom('Drone 2', 'Drone 10', 'drone 2', 'Élan', 'Elan', 'Fang', '7', '!');
        const rows = fc.array(fc.record({id: fc.nat(), name}));

        fc.assert(
            fc.property(rows, rows, (oldRows, newRows) => {
                expect(mergeByName(sortByName(oldRows), newRows)).toEqual(sortByName([...oldRows, ...newRows]));
            }),
        );
    });
});
