import range from 'lodash/range';
import {createEntry} from 'core/catalog/entries';
import {buildCatalog} from 'test/builders/catalog';
import {buildRosterTables} from 'test/builders/roster';
import {readRosterText} from '../readRosterText';

const catalog = buildCatalog(buildRosterTables());

/** Describes each item as "id", "id?" when uncertain, "id|id?" when ambiguous, or "skipReason:sourceText". */
function describeItems(text, customEntries = []) {
    return readRosterText(text, catalog, customEntries).items.map(({sourceText, candidates, isCertain, skipReason}) =>
        skipReason ? `${skipReason}:${sourceText}` : `${candidates.map(({id}) => id).join('|')}${isCertain ? '' : '?'}`,
    );
}

describe('readRosterText with codes', () => {
    it.each([
        ['commas', '00100101,00100103'],
        ['empty slots', ',00100101,, 00100103,'],
        ['no separator', '0010010100100103'],
        ['one code a line', '00100101\n00100103'],
        ['a link', 'https://example.com/v2/check?code=00100101%2C00100103&page=1'],
        ['a link with encoded spaces', 'https://example.com/?code=00100101%2000100103'],
        ['full-width digits', '００１００１０１，００１００１０３'],
        ['no leading zeros, in a spreadsheet row', '100101\t100103'],
        ['no leading zeros, in a spreadsheet column', '100101\r\n100103'],
        ['no leading zeros, beside their names', 'Stormcaller,100101\nÉlan,100103'],
        ['a link encoded twice', 'https://example.com/?to=code%253D00100101%252C00100103'],
    ])('reads codes with %s', (_description, text) => {
        expect(describeItems(text)).toEqual(['stormcaller', 'elan']);
    });

    it.each([
        ['00100101-00990101,00100103', ['stormcaller', 'item_code:00990101', 'elan']],
        ['00100101,00990101,00100103', ['stormcaller', 'unknown_code:00990101', 'elan']],
        ['00100101,990101,00100103', ['stormcaller', 'partial_code:990101', 'elan']],
        ['0100101,00100102,00100103', ['partial_code:0100101', 'kestrel', 'elan']],
        ['00100101-00990101,100103', ['stormcaller', 'item_code:00990101', 'elan']],
        ['00100101,00100103,001', ['stormcaller', 'elan', 'partial_code:001']],
    ])('reports the unusable code in %s', (text, expectedItems) => {
        expect(describeItems(text)).toEqual(expectedItems);
    });

    it('asks to confirm a short code among codes that have their leading zeros', () => {
        expect(describeItems('00100101,100102,00100103')).toEqual(['stormcaller', 'kestrel?', 'elan']);
    });

    it('does not join the rows of a spreadsheet', () => {
        expect(describeItems('100101,100102\n100103,100201')).toEqual(['stormcaller', 'kestrel', 'elan', 'tactic-air-cover']);
    });

    it('prefers the code to a different name on its line', () => {
        expect(describeItems('Old Fang [00100101]')).toEqual(['stormcaller?']);
    });

    it('falls back to the name beside an unknown code', () => {
        expect(describeItems('Old Fang [00990101]')).toEqual(['old-fang?']);
    });

    it.each([
        ['00100101, Old Fang, Downlink', ['stormcaller', 'not_in_code:Old Fang', 'not_in_code:Downlink']],
        ['00100101,00100103; Old Fang', ['stormcaller', 'elan', 'not_in_code:Old Fang']],
        ['Stormcaller, 00100101, Élan, 00100103', ['stormcaller', 'elan']],
    ])('reports the names in %j that its codes lack', (text, expectedItems) => {
        expect(describeItems(text)).toEqual(expectedItems);
    });

    it('drops a list that repeats the roster code', () => {
        expect(describeItems('00100101,00100111\nCharacters\nVigil\nStormcaller')).toEqual(['stormcaller', 'vigil-heir']);
    });

    it('reports a name that the roster code contradicts', () => {
        expect(describeItems('00100101,00100103\nOld Fang')).toEqual(['stormcaller', 'elan', 'not_in_code:Old Fang']);
    });

    it('reads names for a section that the roster code lacks', () => {
        expect(describeItems('00100101,00100103\nDownlink')).toEqual(['stormcaller', 'elan', 'tactic-downlink']);
    });
});

describe.each([
    ['roster code', '00100101,00100102-00990101,,00100103,00100201\n\nStormcaller\nÉlan'],
    ['link', 'https://example.com/?code=00100101%2C00100102-00990101%2C00100103'],
])('readRosterText with a wrapped %s', (_description, text) => {
    const {0: rosterCode, index: codeOffset} = /\d{8}\S+/.exec(text);

    it.each(['\n', ' \r\n', '=\r\n', '\n> > ', ' '])('ignores %j at any offset of the code', (wrap) => {
        const offsets = range(codeOffset + 1, codeOffset + rosterCode.length);

        expect(offsets.map((offset) => describeItems(text.slice(0, offset) + wrap + text.slice(offset)))).toEqual(offsets.map(() => describeItems(text)));
    });
});

describe('readRosterText with names', () => {
    it.each(['\n', '\r\n', '\r', '\u2028', '\n\n---\n', ', ', '; ', '\t'])('splits names at %j', (separator) => {
        expect(describeItems(['Stormcaller', 'K’Tharr, the Exile', 'Downlink'].join(separator))).toEqual([
            'stormcaller',
            'k-tharr-the-exile',
            'tactic-downlink',
        ]);
    });

    it.each([
        '\ufeffASH WALKER',
        'ashwalker',
        '• Ash-Walker',
        '- **Ash-Walker** (3)',
        '1. Ash-Walker',
        '10) Ash-Walker - 3',
        '1x Ash-Walker [3 threat]',
        '- [x] Ash-Walker',
        '* Ash-Walker R, 3',
        'Ash\u00a0Walker\t3',
        '"Ash-Walker","3"',
    ])('reads %j as a certain match', (text) => {
        expect(describeItems(text)).toEqual(['ash-walker']);
    });

    it.each([
        ['elan', 'elan'],
        ['E\u0301lan', 'elan'],
        ['rook', 'r-o-o-k'],
        ["k'tharr the exile", 'k-tharr-the-exile'],
        ['Plan B', 'tactic-plan-b'],
        ['Drone 2', 'drone-2'],
        ['Drone 2 3', 'drone-2'],
        ['Drone (2)', 'drone'],
        ['Vigil (Noor Haddad)', 'vigil-heir'],
        ['Vigil 3', 'vigil-heir'],
    ])('reads %j as %s', (text, expectedId) => {
        expect(describeItems(text)).toEqual([expectedId]);
    });

    it.each([
        ['an abbreviation', 'vault breach', 'crisis-vault-breach-downtown?'],
        ['a misspelling', 'Stormcaler', 'stormcaller?'],
        ['a wrong first letter', 'Atormcaller', 'stormcaller?'],
        ['a misspelled abbreviation', 'valut breach', 'crisis-vault-breach-downtown?'],
        ['an added article', 'The Old Fang', 'old-fang?'],
        ['a plural', 'ion storms', 'crisis-ion-storm-hits-the-grid?'],
        ['an alter ego', 'Imani Okafor', 'stormcaller?'],
        ['part of an alter ego', 'Vigil Ruth', 'vigil-elder?'],
        ['an attached item', 'Old Fang Moon Charm 5', 'old-fang?'],
    ])('asks to confirm %s', (_description, text, expectedItem) => {
        expect(describeItems(text)).toEqual([expectedItem]);
    });

    it.each(['Stormcaller, Élan and Old Fang', 'Stormcaller & Élan + Old Fang'])('splits %j at its conjunctions', (text) => {
        expect(describeItems(text)).toEqual(['stormcaller', 'elan', 'old-fang']);
    });

    it('does not split a character from an item at a conjunction', () => {
        expect(describeItems('Old Fang + Charm')).toEqual(['old-fang?']);
    });

    it('splits a line of abbreviations', () => {
        expect(describeItems('Extracts: vault / serum')).toEqual(['crisis-vault-breach-downtown?', 'crisis-serum-crates-adrift?']);
    });

    it('does not split the attached items of a character', () => {
        expect(describeItems('Old Fang Charm, Serum 5')).toEqual(['old-fang?']);
    });

    it('offers both characters of one name', () => {
        expect(describeItems('Vigil')).toEqual(['vigil-elder|vigil-heir?']);
    });

    it('offers the type of the preceding card first', () => {
        expect(describeItems('Stormcaller\nDownlink\nKestrel')[2]).toBe('tactic-kestrel|kestrel?');
    });

    it.each(['Team Tactics (1)\nKestrel', 'TACTICS: Kestrel'])('resolves a shared name by the heading in %j', (text) => {
        expect(describeItems(text)).toEqual(['tactic-kestrel']);
    });

    it.each(['Nobody Known', 'I lost three games in a row with Old Fang'])('reports the line %j', (text) => {
        expect(describeItems(`Stormcaller\n${text}`)).toEqual(['stormcaller', `unknown_name:${text}`]);
    });

    it.each(['Tin Jackal', 'Unit 20451'])("matches a custom line with the player's own card %j", (name) => {
        const customEntry = createEntry('character', {id: 'custom-1', name}, {isCustom: true});

        expect(describeItems(`${name} (custom)`, [customEntry])).toEqual(['custom-1']);
    });

    it('never matches a custom line with a catalog card', () => {
        expect(describeItems('Stormcaller (custom)')).toEqual(['unknown_custom_card:Stormcaller (custom)']);
    });

    it('reports the inexact names after the first 200 without close matches', () => {
        const items = describeItems('Stormcaler\n'.repeat(201));

        expect(items.slice(199)).toEqual(['stormcaller?', 'unknown_name:Stormcaler']);
    });

    it('returns no items for blank text', () => {
        expect(describeItems(' \n ')).toEqual([]);
    });
});

describe('readRosterText title', () => {
    it.each([
        ['League night\nStormcaller', 'League night'],
        ['# Old Fang rides again\nStormcaller', 'Old Fang rides again'],
        ['Roster name: League night\nStormcaller', 'League night'],
        ['Open 20260314\nStormcaller', 'Open 20260314'],
        ['Open 100103\nStormcaller', 'Open 100103'],
        ['https://example.com/roster-\ncheck?code=00100101%2C00100103', ''],
        ['Old Fang 20260314\nStormcaller [00100101]', 'Old Fang 20260314'],
        ['Open 20260314-20260315\nCharacters (1)\nStormcaller (4)', 'Open 20260314-20260315'],
        ['00990101,00990102\nCharacters (1)\nStormcaller (4)', ''],
        ['Air Cover\nStormcaller', 'Air Cover'],
        ['Old Fang\nStormcaller [00100101]', 'Old Fang'],
        ['Old Fang\nCharacters (1)\nStormcaller (4)', 'Old Fang'],
        ['Old Fang\nStormcaller', ''],
        ['Old Fang\nStormcaller\nOld Fang\nStormcaller', ''],
        ['Characters\nStormcaller', ''],
    ])('reads the name of %j as %j', (text, expectedName) => {
        expect(readRosterText(text, catalog, []).name).toBe(expectedName);
    });

    it('does not read the title of an export that was pasted twice as a card', () => {
        expect(describeItems('Air Cover\nStormcaller [00100101]\n'.repeat(2))).toEqual(['stormcaller', 'stormcaller']);
    });

    it('shortens a long title to 60 code points', () => {
        expect(readRosterText(`${'🔥'.repeat(70)}\nStormcaller`, catalog, []).name).toBe('🔥'.repeat(60));
    });
});
