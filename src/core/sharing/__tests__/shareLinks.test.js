import {createShareUrl, findShareSlug} from '../shareLinks';

const BASE_URL = 'https://rollcall.test';

describe('findShareSlug', () => {
    it.each([
        createShareUrl('aB3dE5fG7h', BASE_URL),
        'rollcall://r/aB3dE5fG7h',
        'https://rollcall.test/r/aB3dE5fG7h?fbclid=IwAR0',
        'https://rollcall.test/r/aB3dE5fG7h/#top',
        'HTTPS://Rollcall.test/r/aB3dE5fG7h',
        'My list (https://rollcall.test/r/aB3dE5fG7h).\n',
    ])('finds the slug in %j', (text) => {
        expect(findShareSlug(text, BASE_URL)).toBe('aB3dE5fG7h');
    });

    it.each([
        '',
        'rollcall://',
        'https://rollcall.test/r/',
        'https://rollcall.test/rosters',
        'https://example.com/r/aB3dE5fG7h',
        'https://rollcall-test/r/aB3dE5fG7h',
    ])('returns null for %j', (text) => {
        expect(findShareSlug(text, BASE_URL)).toBeNull();
    });
});
