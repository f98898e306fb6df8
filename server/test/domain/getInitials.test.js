import {describe, expect, it} from 'vitest';
import {getInitials} from '../../domain/getInitials.js';

describe('getInitials', () => {
    it.each([
        ['tin jackal', 'TJ'],
        ['A Bad Week', 'BW'],
        ['Ash-Walker', 'AW'],
        ['A-Frame', 'AF'],
        ['“The Fang” & Élan', 'FÉ'],
        ['The', 'T'],
        ['', ''],
    ])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
        expect(getInitials(name)).toBe(expectedInitials);
    });
});
