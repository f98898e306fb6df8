// A printed card lists these superpowers by name only. The data files repeat their definition on every character.
const KEYWORD_TERMS = ['Flight', 'Gem Bearer', 'Healing Factor', 'Immunity', 'Stealth', 'Wall Crawler'];

const PARAMETER_PATTERN = / ?\[.*\]$/;
/** The parameter inside a definition: `[1]`, or `[BLEED], [SHOCK] or [STUN]`. */
const PARAMETER_LIST_PATTERN = /\[.*\]/;

function removeSpaces(text) {
    return text.replaceAll(' ', '').toLowerCase();
}

function findKeywordTerm({name, type}) {
    const baseName = removeSpaces(name.replace(PARAMETER_PATTERN, ''));
    return type === 'innate' ? KEYWORD_TERMS.find((term) => removeSpaces(term) === baseName) : undefined;
}

/** Returns `{keyword, term, definition}` if the ability is a keyword, and otherwise null. An innate ability without text is one, with no term. */
export function parseKeyword(ability) {
    const term = findKeywordTerm(ability);
    if (!term) {
        return ability.type === 'innate' && ability.text === '' ? {keyword: ability.name} : null;
    }
    const parameter = ability.name.match(PARAMETER_PATTERN)?.[0].trim();
    return {keyword: parameter ? `${term} ${parameter}` : term, term, definition: ability.text.replace(PARAMETER_LIST_PATTERN, '[X]')};
}

function findMostFrequent(values) {
    const countsByValue = new Map();
    for (const value of values) {
        countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
    }
    return values.reduce((mostFrequent, value) => (countsByValue.get(value) > countsByValue.get(mostFrequent) ? value : mostFrequent));
}

/** Returns a glossary term for each keyword in `keywordUses`, which are results of `parseKeyword`, with its most frequent definition. */
export function buildKeywordTerms(keywordUses) {
    return KEYWORD_TERMS.flatMap((term) => {
        const definitions = keywordUses.filter((use) => use.term === term && use.definition).map(({definition}) => definition);
        if (definitions.length === 0) {
            return [];
        }
        const definition = findMostFrequent(definitions);
        const body = definition.includes('[X]') ? `${definition}\nX is shown in brackets on the card.` : definition;
        return {id: `term-${term.toLowerCase().replaceAll(' ', '-')}`, term, body};
    });
}
