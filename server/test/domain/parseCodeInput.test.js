import {describe, expect, it} from 'vitest';
import {parseCodeInput} from '../../domain/parseCodeInput.js';

describe('parseCodeInput', () => {
    it.each([
        ['a typed digit', '40', '407', '407'],
        ['a deleted digit', '407', '40', '40'],
        ['a typed letter', '40', '40x', '40'],
        ['a seventh digit', '407123', '4071239', '407123'],
        ['a pasted code with spaces', '', ' 407 123\n', '407123'],
        ['a pasted sentence', '', 'For 10 minutes, your code is 407123.', '407123'],
        ['a code pasted after typed digits', '99', '99407123', '407123'],
        ['an autofilled code that replaces its typed prefix', '40', '407123', '407123'],
        ['full-width digits', '', '４０７１２３', '407123'],
    ])('reads %s', (_description, previousCode, text, expectedCode) => {
        expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
    });
});
