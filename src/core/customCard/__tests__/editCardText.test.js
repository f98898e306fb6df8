import {insertSymbol, toggleBold} from '../editCardText';

describe('insertSymbol', () => {
    it('inserts at the caret and moves the caret after the symbol', () => {
        expect(insertSymbol('Gain 1 .', {start: 7, end: 7}, 'power')).toEqual({text: 'Gain 1 {power}.', selection: {start: 14, end: 14}});
    });

    it('replaces the selected text', () => {
        expect(insertSymbol('Deal 2 damage.', {start: 7, end: 13}, 'damage').text).toBe('Deal 2 {damage}.');
    });

    it('appends when the selection lies past the end of the text', () => {
        expect(insertSymbol('On ', {start: 20, end: 20}, 'hit')).toEqual({text: 'On {hit}', selection: {start: 8, end: 8}});
    });
});

describe('toggleBold', () => {
    it('wraps the selection and keeps it selected', () => {
        expect(toggleBold('Use Salvage now', {start: 4, end: 11})).toEqual({text: 'Use **Salvage** now', selection: {start: 6, end: 13}});
    });

    it('removes the markers around a bold selection', () => {
        expect(toggleBold('Use **Salvage** now', {start: 6, end: 13})).toEqual({text: 'Use Salvage now', selection: {start: 4, end: 11}});
    });

    it('leaves the caret between the markers when nothing is selected', () => {
        expect(toggleBold('', {start: 0, end: 0})).toEqual({text: '****', selection: {start: 2, end: 2}});
    });
});
