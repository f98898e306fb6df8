import {describe, expect, it} from 'vitest';
import {convertText} from '../../../src/catalog/battleScribe/convertText.js';
import {convertToTitleCase} from '../../../src/catalog/battleScribe/convertToTitleCase.js';

describe('convertToTitleCase', () => {
    it.each([
        'The Choir of Io',
        'Rook, the Sky Marshal',
        'Something to Believe In',
        'Taxi! The Meter Is Running',
        "I'm Sure It's O'Dea's Turn",
        "Ground 'Em",
        'Built-In Man-at-Arms',
        "H.A.L.O.'s R&D Unit MK2",
        'Señora Élan III',
        'On My Wing (Affiliation: The Night Market)',
    ])('restores "%s" from uppercase', (expectedTitle) => {
        expect(convertToTitleCase(expectedTitle.toUpperCase())).toBe(expectedTitle);
    });

    it('keeps a word that has lowercase letters', () => {
        expect(convertToTitleCase('DOC McSawbuck')).toBe('Doc McSawbuck');
    });
});

describe('convertText', () => {
    it.each([
        ['symbols in any case', 'Pay 1 {pwr} to move {S} on a {Wild}.', 'Pay 1 {power} to move {short} on a {wild}.'],
        ['a trigger', '{CRIT}, {HIT} Static Cling: Add 1 die.', '{critical}, {hit} **Static Cling**: Add 1 die.'],
        ['a list', 'Choose one of these two effects:\n- Climb\n- Dive', 'Choose one of these two effects:\n• Climb\n• Dive'],
        ['a negative number', '-1 die', '-1 die'],
        ['a granted attack', '{ENRG} BALL LIGHTNING {RNG} B3 {STR} 6 {COST} 0', '{energy} **Ball Lightning** {range} B3 {strength} 6 {power} 0'],
        ['a granted superpower', '{INNATE} WEATHER EYE - Add 1 die.', '{innate} **Weather Eye** - Add 1 die.'],
        ['extra white space', 'Climb.  \n\n\n\tDive.', 'Climb.\n\nDive.'],
        ['a placeholder', '-', ''],
    ])('converts %s', (_description, text, expectedText) => {
        expect(convertText(text)).toBe(expectedText);
    });
});
