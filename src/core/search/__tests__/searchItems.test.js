import fc from 'fast-check';
import {createSearchIndex} from '../createSearchIndex';
import {filterByQuery, searchItems} from '../searchItems';

/** An item is its own search fields; a string is an item that has only a name. */
function buildIndex(items) {
    return createSearchIndex(
        items.map((item) => (typeof item === 'string' ? {name: item} : item)),
        (item) => item,
    );
}

function findNames(items, queryText) {
    return searchItems(buildIndex(items), queryText).map(({item}) => item.name);
}

describe('searchItems', () => {
    describe('matching', () => {
        const NAMES = ['R.O.O.K.', 'K’Tharr the Exile', 'Ash-Walker', 'Élan', 'The Old Fang'];

        it.each([
            ['rook', 'R.O.O.K.'],
            ['R.O.O.K.', 'R.O.O.K.'],
            ['r o o k', 'R.O.O.K.'],
            ['ktharr', 'K’Tharr the Exile'],
            ["K'Tharr", 'K’Tharr the Exile'],
            ['k tharr', 'K’Tharr the Exile'],
            ['exile ktharr', 'K’Tharr the Exile'],
            ['ash walker', 'Ash-Walker'],
            ['ashwalker', 'Ash-Walker'],
            ['walker ash', 'Ash-Walker'],
            ['  ELAN ', 'Élan'],
            ['oldfang', 'The Old Fang'],
            ['old-fáng', 'The Old Fang'],
        ])('finds only the expected name for %j', (queryText, expectedName) => {
            expect(findNames(NAMES, queryText)).toEqual([expectedName]);
        });

        it.each(['ash walker', 'ashwalker', 'Ash-Walker'])('finds a hyphenated name in text for %j', (queryText) => {
            expect(findNames([{name: 'Smoke Screen', texts: ['**Ash-Walker** may move.']}], queryText)).toEqual(['Smoke Screen']);
        });

        it.each(['K-21', 'k 21', 'k21'])('finds a hyphenated number in text for %j', (queryText) => {
            expect(findNames([{name: 'Fetch', texts: ['K-21 may move.']}], queryText)).toEqual(['Fetch']);
        });

        it('finds a name without its space beside a word of another field', () => {
            expect(findNames([{name: 'Old Fang', texts: ['Then push the target.']}], 'oldfang push')).toEqual(['Old Fang']);
        });

        it('finds a hyphenated name in text beside another word', () => {
            expect(findNames([{name: 'Patch', texts: ['Zero-Day may move.']}], 'move zero day')).toEqual(['Patch']);
        });

        it('finds a symbol by its word', () => {
            expect(findNames([{name: 'Recharge', texts: ['Gain 2{power}.']}], '2 power')).toEqual(['Recharge']);
        });

        it('requires every word', () => {
            expect(findNames(['Old Fang', 'Old Guard'], 'fang old')).toEqual(['Old Fang']);
        });

        it('matches a two-letter word only at the start of a word', () => {
            expect(findNames(['Stormcaller', 'Orbit'], 'or')).toEqual(['Orbit']);
        });

        it('matches a short word beside another only at the start of a word', () => {
            expect(findNames(['Tin Cat', 'Tin Syndicate'], 'tin cat')).toEqual(['Tin Cat']);
        });

        it('does not match from the middle of one word into the next', () => {
            expect(findNames(['Plasma Shell'], 'ash')).toEqual([]);
        });
    });

    describe('ranking', () => {
        it('orders exact name, name prefix, words in the name, alias, label and text', () => {
            const items = [
                {name: 'Thornhart', texts: ['Place a storm token.']},
                {name: 'Cinder King', labels: ['Storm Front']},
                {name: 'Old Fang', aliases: ['Ida Storm']},
                'Weather the Storm',
                'Stormcaller',
                'Storm',
            ];

            expect(findNames(items, 'storm')).toEqual(['Storm', 'Stormcaller', 'Weather the Storm', 'Old Fang', 'Cinder King', 'Thornhart']);
        });

        it('prefers the shorter of two names', () => {
            expect(findNames(['Old Fang, Pack Leader', 'Old Fang'], 'fang old')[0]).toBe('Old Fang');
        });

        it('prefers a prefix that has the spaces of the query', () => {
            expect(findNames(['Theory', 'The Old Fang'], 'the o')[0]).toBe('The Old Fang');
        });

        it('prefers a whole label to the middle of a word in a name', () => {
            expect(findNames(['Barrage', {name: 'Old Fang', labels: ['Rage']}], 'rage')).toEqual(['Old Fang', 'Barrage']);
        });

        it('prefers a name with its alias to a phrase', () => {
            const items = [
                {name: 'Pack Hunt', texts: ['Old Fang (Ida Marrow) may move.']},
                {name: 'Old Fang', aliases: ['Ida Marrow']},
            ];

            expect(findNames(items, 'old fang ida')).toEqual(['Old Fang', 'Pack Hunt']);
        });

        it('prefers a name with its label to a name with its text', () => {
            const items = [
                {name: 'Old Fang', texts: ['Allies may use Howl.']},
                {name: 'Old Fang, Pack Leader', labels: ['Howl']},
            ];

            expect(findNames(items, 'fang howl')[0]).toBe('Old Fang, Pack Leader');
        });

        it('prefers the shorter of two names with the same label', () => {
            const items = ['Old Fang, Pack Leader', 'Old Fang'].map((name) => ({name, labels: ['Howl']}));

            expect(findNames(items, 'old fang howl')[0]).toBe('Old Fang');
        });

        it('prefers a phrase to scattered words', () => {
            const items = [
                {name: 'Scattered', texts: ['Remove a token from the storm.']},
                {name: 'Phrase', texts: ['Place a storm token.']},
            ];

            expect(findNames(items, 'storm token')).toEqual(['Phrase', 'Scattered']);
        });

        it('prefers scattered words that include the name', () => {
            const items = [
                {name: 'Pack Hunt', texts: ['Thornhart may move, then push.']},
                {name: 'Thornhart', texts: ['Then push the target.']},
            ];

            expect(findNames(items, 'push thornhart')).toEqual(['Thornhart', 'Pack Hunt']);
        });
    });

    describe('rewritten queries', () => {
        const ITEMS = [
            'Doctor Quell',
            'Captain Zenith',
            'Mr. Meridian',
            'Flint & Tinder',
            'Heron',
            'Feather Heron',
            {name: 'Old Fang', labels: ['Bone Hammer', 'Immunity [Burn, Shock]']},
            'Burn',
            'Pin',
        ];

        it.each([
            ['an abbreviated title', 'Dr. Quell', 'Doctor Quell'],
            ['a title without its vowels', 'cpt zenith', 'Captain Zenith'],
            ['a title in full', 'mister meridian', 'Mr. Meridian'],
            ['"and" for an ampersand', 'flint and tinder', 'Flint & Tinder'],
            ['an added article', 'the heron', 'Heron'],
            ['a plural', 'burns', 'Burn'],
            ['a past tense', 'burned', 'Burn'],
            ['a past tense with a doubled letter', 'pinned', 'Pin'],
            ['a possessive', 'fang’s hammer', 'Old Fang'],
        ])('accepts %s', (_description, queryText, expectedName) => {
            expect(findNames(ITEMS, queryText)[0]).toBe(expectedName);
        });

        it('lists an item once when both forms match it', () => {
            expect(findNames([{name: 'Stockpile', texts: ['Place two tokens.']}], 'tokens')).toEqual(['Stockpile']);
        });

        it('does not rewrite a query that matches a name', () => {
            expect(findNames(['Heron', 'Herons'], 'herons')).toEqual(['Herons']);
        });
    });

    describe('typos', () => {
        const NAMES = ['Stormcaller', 'Madame Basilisk', 'Old Fang', 'Weather the Storm'];

        it.each([
            ['a wrong letter', 'stormcoller', 'Stormcaller'],
            ['a wrong first letter', 'ztormcaller', 'Stormcaller'],
            ['a missing letter', 'stormcaler', 'Stormcaller'],
            ['an extra letter', 'stoormcaller', 'Stormcaller'],
            ['swapped letters', 'fnag', 'Old Fang'],
            ['two typos in a long word', 'starmcaler', 'Stormcaller'],
            ['a typo in an unfinished word', 'stromca', 'Stormcaller'],
            ['a typo in a short word', 'olf fang', 'Old Fang'],
            ['a typo in each of two reordered words', 'basilsk madamme', 'Madame Basilisk'],
        ])('tolerates %s', (_description, queryText, expectedName) => {
            expect(findNames(NAMES, queryText)[0]).toBe(expectedName);
        });

        it('tolerates a typo in an alias', () => {
            expect(findNames([{name: 'Old Fang', aliases: ['Ida Marrow']}], 'ida marow')).toEqual(['Old Fang']);
        });

        it('prefers a misspelled whole name to a longer name', () => {
            expect(findNames(['Old Fang, Pack Leader', 'Old Fang'], 'old fung')).toEqual(['Old Fang', 'Old Fang, Pack Leader']);
        });

        it('returns no typo match beside a literal match', () => {
            expect(findNames(['Old Fang', {name: 'Turf War', texts: ['Choose a gang.']}], 'gang')).toEqual(['Turf War']);
        });

        it('returns nothing for an unrelated word', () => {
            expect(findNames(NAMES, 'quartz')).toEqual([]);
        });
    });

    describe('initials', () => {
        const ITEMS = [{name: 'Old Fang', labels: ['Howl']}, 'Last of the Iron Saints', 'Ash-Walker', 'Basilisk', 'Wall of Wind'];

        it.each([
            ['every word', 'lotis', 'Last of the Iron Saints'],
            ['the major words, before the inside of another name', 'lis', 'Last of the Iron Saints'],
            ['a hyphenated name', 'A.W.', 'Ash-Walker'],
            ['a name beside its label', 'of howl', 'Old Fang'],
        ])('matches those of %s', (_description, queryText, expectedName) => {
            expect(findNames(ITEMS, queryText)[0]).toBe(expectedName);
        });

        it('does not reduce a longer name to two letters', () => {
            expect(findNames(ITEMS, 'ww')).toEqual([]);
        });

        it('prefers a name that starts with the letters', () => {
            expect(findNames(['Ash-Walker', 'Awakening'], 'aw')).toEqual(['Awakening', 'Ash-Walker']);
        });
    });

    describe('questions', () => {
        it.each(['how does burn work', 'What is Burn?', 'burn rules', 'what is brun'])('finds the subject of %j', (queryText) => {
            expect(findNames(['Burn', 'Shock'], queryText)).toEqual(['Burn']);
        });

        it('keeps every word of a query that occurs as a phrase', () => {
            expect(findNames(['Special Courier', {name: 'Blackout', texts: ['It has special rules.']}], 'special rules')).toEqual(['Blackout']);
        });
    });

    describe('spelling correction', () => {
        const ITEMS = [
            {name: 'Doctor Quell', texts: ['Then push the target.']},
            {name: 'Old Fang', labels: ['Bone Hammer']},
            {name: 'Pack Hunt', texts: ['Use Bone Hammer.']},
        ];

        it.each([
            ['a name after an abbreviation', 'dr qeull', 'Doctor Quell'],
            ['a name beside a word of its text', 'qeull push', 'Doctor Quell'],
            ['a label, without the texts that mention it', 'bone hamer', 'Old Fang'],
            ['an unfinished word of a label', 'hmame', 'Old Fang'],
        ])('corrects %s', (_description, queryText, expectedName) => {
            expect(findNames(ITEMS, queryText)).toEqual([expectedName]);
        });

        it('reports the result as a typo', () => {
            expect(searchItems(buildIndex(ITEMS), 'dr qeull')).toMatchObject([{matchType: 'typo'}]);
        });
    });

    it('returns the same results whichever query came before', () => {
        const items = ['Old Fang', 'Old Guard', 'Golden Fan', {name: 'Turf War', texts: ['Hold a gang of fans.']}];
        const index = buildIndex(items);

        fc.assert(
            fc.property(fc.constantFrom('old fang', 'fans hold', 'gold gang'), fc.nat(9), (fullText, length) => {
                expect(searchItems(index, fullText.slice(0, length))).toEqual(searchItems(buildIndex(items), fullText.slice(0, length)));
            }),
        );
    });

    describe('unusual queries', () => {
        const index = buildIndex([{name: 'Stormcaller', texts: ['Roll (again) \\ twice']}]);

        it.each([
            ['a parenthesis', '('],
            ['a backslash', '\\'],
            ['an emoji', '🔥'],
            ['a lone surrogate', '\ud83d'],
            ['one word of 5,000 characters', 'x'.repeat(5000)],
            ['2,500 words', 'x '.repeat(2500)],
        ])('returns nothing for %s', (_description, queryText) => {
            expect(searchItems(index, queryText)).toEqual([]);
        });

        it('never throws', () => {
            fc.assert(
                fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), (queryText) => {
                    expect(() => searchItems(index, queryText)).not.toThrow();
                }),
            );
        });
    });
});

describe('filterByQuery', () => {
    const index = buildIndex(['Weather the Storm', 'Old Fang', 'Stormcaller']);

    it('returns every item for a blank query', () => {
        expect(filterByQuery(index, ' ')).toEqual([{name: 'Weather the Storm'}, {name: 'Old Fang'}, {name: 'Stormcaller'}]);
    });

    it('returns the matching items, best first', () => {
        expect(filterByQuery(index, 'storm')).toEqual([{name: 'Stormcaller'}, {name: 'Weather the Storm'}]);
    });
});
