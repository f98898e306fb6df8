import {SYMBOL_NAMES} from '../../../domain/symbols.js';
import {convertToTitleCase} from './convertToTitleCase.js';

const SYMBOL_NAMES_BY_ABBREVIATION = new Map([
    ['pwr', 'power'],
    ['cost', 'power'],
    ['dmg', 'damage'],
    ['rng', 'range'],
    ['str', 'strength'],
    ['crit', 'critical'],
    ['fail', 'failure'],
    ['phys', 'physical'],
    ['enrg', 'energy'],
    ['myst', 'mystic'],
    ['s', 'short'],
    ['m', 'medium'],
    ['l', 'long'],
    ['react', 'reactive'],
    ['ldr', 'leadership'],
]);

const BULLET_PATTERN = /^-(?!\d) */;
/** The first line of an ability that a card grants: a symbol, then an uppercase name. */
const ABILITY_HEADING_PATTERN = /^(\{\w+\} )(\p{Lu}[^\p{Ll}{]+?)(?= \{| - |$)/u;
/** Optional die results, then a capitalized label of at most four words and a colon: `{wild} Static Cling:`. */
const LABEL_PATTERN = /^((?:\{\w+\},? )*)(\p{Lu}[^\s:{]*(?: [^\s:{]+){0,3}):/u;

/** Returns the catalog's name for a symbol, speed or damage type. A value that is not an abbreviation is only lowercased. */
export function expandAbbreviation(abbreviation = '') {
    const key = abbreviation.trim().toLowerCase();
    return SYMBOL_NAMES_BY_ABBREVIATION.get(key) ?? key;
}

function convertSymbols(text, reportWarning) {
    return text.replace(/\{([^{}\n]+)\}/g, (symbol, abbreviation) => {
        const name = expandAbbreviation(abbreviation);
        if (SYMBOL_NAMES.includes(name)) {
            return `{${name}}`;
        }
        reportWarning(`the symbol ${symbol} has no icon, and is written as "${name}"`);
        return name;
    });
}

function convertLine(line, bullet) {
    const content = line
        .replace(BULLET_PATTERN, '')
        .replace(ABILITY_HEADING_PATTERN, (_heading, symbol, name) => `${symbol}**${convertToTitleCase(name)}**`)
        .replace(LABEL_PATTERN, '$1**$2**:')
        .replace(/^(Active|Reactive)$/, '**$1**');
    return content && BULLET_PATTERN.test(line) ? bullet + content : content;
}

/** Converts a characteristic to card text. `bullet` replaces the hyphen that starts a list item. */
export function convertText(text = '', reportWarning, bullet = '• ') {
    return convertSymbols(text, reportWarning)
        .split('\n')
        .map((line) => convertLine(line.replace(/\s+/g, ' ').trim(), bullet))
        .join('\n')
        .replace(/\n{3,}/g, '\n\n');
}

/** A value that is not an integer is returned unchanged, so that validation can quote it. */
export function convertInteger(value) {
    return /^\d+$/.test(value) ? Number(value) : value;
}
