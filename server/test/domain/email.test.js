import {expect, it} from 'vitest';
import {isValidEmail, normalizeEmail} from '../../domain/email.js';

it.each(['player@example.com', ' Player@Example.COM ', "o'dea+league@mail.example.org", 'zoé@bücher.example'])('accepts %j', (email) => {
    expect(isValidEmail(email)).toBe(true);
});

it.each([
    '',
    'player',
    'player@example',
    'player@example..com',
    'two words@example.com',
    'first@example.com,second@example.com',
    'Player <player@example.com>',
    'player@example.com\r\nBcc: other@example.com',
    `${'a'.repeat(250)}@example.com`,
])('refuses %j', (email) => {
    expect(isValidEmail(email)).toBe(false);
});

it.each([
    ['a typographic apostrophe', 'O’Dea@example.com'],
    ['direction marks', "\u202ao'dea@example.com \u202c"],
    ['a zero-width space', "o'dea@\u200bexample.com"],
    ['full-width characters', "Ｏ'dea＠example．com"],
])('normalizes an address with %s', (_description, email) => {
    expect(normalizeEmail(email)).toBe("o'dea@example.com");
});
