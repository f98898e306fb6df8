import range from 'lodash/range';
import {buildCatalog} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterContent, buildRosterTables, EXTRACT_IDS, SECURE_IDS} from 'test/builders/roster';
import {exportForTabletop, exportForTournament} from '../../exportRoster';
import {resolveRoster} from '../../resolveRoster';
import {readRosterText} from '../readRosterText';

const catalog = buildCatalog(buildRosterTables());

const buildRoster = (overrides) => resolveRoster(buildRosterContent(overrides), catalog, new Map());
const formatCode = (roster) => exportForTournament(roster, catalog).rosterCode;
const formatNames = (roster) => roster.items.map(({entry}) => entry.name).join('\n');
const formatTabletop = (roster) => exportForTabletop(roster, catalog).text;
const formatTournament = (roster) => exportForTournament(roster, catalog).text;
const countRosters = (text) => readRosterText(text, catalog, []).rosterCount;

function readRosters(text) {
    return range(countRosters(text)).map((rosterIndex) => {
        const {name, items} = readRosterText(text, catalog, [], rosterIndex);
        return {name, items: items.map(({sourceText, skipReason}) => ({sourceText, skipReason}))};
    });
}

function expectSeparateRosters(texts, separator = '\n') {
    expect(readRosters(texts.join(separator))).toStrictEqual(texts.map((text) => readRosters(text)[0]));
}

const firstRoster = buildRoster();
const secondRoster = buildRoster({
    name: 'Store qualifier',
    characterRefs: buildCharacterRefs(['old-fang', 'elan']),
    tacticCardIds: ['tactic-downlink'],
    crisisCardIds: [...SECURE_IDS, ...EXTRACT_IDS],
});

describe('text with several rosters', () => {
    it.each(['\n', '\r\n\r\n', ' ', ',', ''])('separates roster codes that are joined by %j', (separator) => {
        expectSeparateRosters([firstRoster, secondRoster, firstRoster].map(formatCode), separator);
    });

    it.each([
        ['links', (roster) => `https://example.com/?code=${encodeURIComponent(formatCode(roster))}`],
        ['wrapped codes', (roster) => formatCode(roster).replace(/.{25}/g, '$&\n')],
        ['titled codes', (roster) => `${roster.name}\n${formatCode(roster)}`],
        ['codes, each followed by its list', (roster) => `${formatCode(roster)}\n${formatNames(roster)}`],
        ['typed lists', formatNames],
        ['virtual tabletop exports', formatTabletop],
        ['tournament exports', formatTournament],
    ])('separates two %s', (_description, formatRoster) => {
        expectSeparateRosters([firstRoster, secondRoster].map(formatRoster));
    });

    it('separates rosters that differ in one card', () => {
        expectSeparateRosters([firstRoster, buildRoster({tacticCardIds: ['tactic-downlink']})].map(formatTournament));
    });

    it('separates codes that hold only characters', () => {
        const formatCharacterCodes = (firstNumber) => range(firstNumber, firstNumber + 6).map((number) => `0010010${number}`);

        expectSeparateRosters([formatCharacterCodes(1).join(','), formatCharacterCodes(3).join(',')]);
    });

    it('separates a code from the list of another roster', () => {
        expectSeparateRosters([formatCode(firstRoster), formatNames(secondRoster)]);
    });

    it.each(['Stormcaller\nDrnoe', 'Stormcaler'])('does not apply a heading to the next roster, which starts with %j', (firstNames) => {
        expectSeparateRosters([formatTournament(firstRoster), `${firstNames}\n${formatNames(secondRoster)}`]);
    });

    it('does not apply a heading to several misspelled characters of the next roster', () => {
        const listWithHeadings = formatTournament(firstRoster).replace(formatCode(firstRoster), '').trim();

        expectSeparateRosters([listWithHeadings, `Stormcaler\nAsh-Walkr\n${formatNames(secondRoster)}`]);
    });

    it('keeps an unknown card above a blank line with its roster', () => {
        expectSeparateRosters([`${formatNames(firstRoster)}\nUnheard Of`, formatNames(secondRoster)], '\r\n\r\n');
    });

    it('keeps a title and a note below a blank line with their roster', () => {
        expectSeparateRosters([formatNames(firstRoster), `Store qualifier\nAffiliation: Wildkin\n${formatNames(secondRoster)}`], '\n\n');
    });

    it('does not read a CRLF as a blank line', () => {
        expectSeparateRosters([formatNames(firstRoster), `Store qualifier\r\n${formatNames(secondRoster)}`]);
    });

    it('does not add a title that names a card to the roster above it', () => {
        expectSeparateRosters([firstRoster, {...secondRoster, name: 'Plan B'}].map(formatTabletop));
    });

    it('reports an unknown code with the roster on its line', () => {
        expectSeparateRosters([`${formatCode(firstRoster)},00990301`, `00990101,${formatCode(secondRoster)}`]);
    });
});

describe('text with one roster', () => {
    const code = formatCode(secondRoster);

    it.each([
        ['a code that was pasted twice', `${code}\n${code}`],
        ['a code with a line for each section', '00100101,00100103\n00100201,00100203\n00100301,00100302,00100303\n00100401,00100402,00100403'],
        ['a code in another order', '00100101,00100201,00100301,00100401,00100103,00100203,00100302,00100303,00100304,00100402'],
        ['a code and a list that differs in one card', `${code}\nStormcaller\n${formatNames(secondRoster)}`],
        ['a list with a character added at its end', `${formatNames(secondRoster)}\nStormcaller`],
    ])('does not split %s', (_description, text) => {
        expect(countRosters(text)).toBe(1);
    });
});
