// A printed card lists a keyword by name only. The data files do not mark keywords: they repeat the definition on each character as an innate ability.
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import kebabCase from 'lodash/kebabCase.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';

// The number of characters that must share a definition. The members of one team may share an ordinary superpower, which has no parameter.
const MIN_CHARACTER_COUNT = 15;
const MIN_CHARACTER_COUNT_WITH_PARAMETER = 2;

/** `[1]`, or a list such as `[BURN], [CHILL] or [SNARE]`. */
const PARAMETER_PATTERN = /\[.*\]/;
const PARAMETER_PLACEHOLDER = '[X]';

function listInnateUses({characterId, stats: {abilities = []}}) {
    return abilities
        .filter(({type}) => type === 'innate')
        .map((ability) => ({
            ability,
            characterId,
            term: ability.name.replace(PARAMETER_PATTERN, '').trim(),
            parameter: ability.name.match(PARAMETER_PATTERN)?.[0],
            definition: ability.text.replace(PARAMETER_PATTERN, PARAMETER_PLACEHOLDER),
        }));
}

function findMostFrequent(values) {
    const countsByValue = countBy(values);
    return maxBy(values, (value) => countsByValue[value]);
}

function buildCandidate(uses) {
    const definitions = uses.map(({definition}) => definition).filter(Boolean);
    return {uses, term: findMostFrequent(uses.map(({term}) => term)), definition: findMostFrequent(definitions)};
}

function isKeyword({uses, definition}) {
    if (!definition) {
        return true;
    }
    const characterIds = new Set(uses.filter((use) => use.definition === definition).map(({characterId}) => characterId));
    return characterIds.size >= (uses.some(({parameter}) => parameter) ? MIN_CHARACTER_COUNT_WITH_PARAMETER : MIN_CHARACTER_COUNT);
}

function moveKeywordsToSides({sides, abilities}, keywordsByAbility) {
    const listKeywords = (side) => abilities.filter((ability) => (ability.side ?? side) === side).flatMap((ability) => keywordsByAbility.get(ability) ?? []);
    return {
        sides: sides.map((sideStats) => ({...sideStats, keywords: listKeywords(sideStats.side)})),
        abilities: abilities.filter((ability) => !keywordsByAbility.has(ability)),
    };
}

function buildGlossaryTerm({term, definition}) {
    const body = definition.includes(PARAMETER_PLACEHOLDER) ? `${definition}\nX is shown in brackets on the card.` : definition;
    return {id: `term-${kebabCase(term)}`, term, body};
}

/** Returns the `cards` with their keywords moved from the abilities to the sides, and `glossaryTerms` with each keyword's most frequent definition. */
export function extractKeywords(cards) {
    const usesByTerm = groupBy(cards.flatMap(listInnateUses), ({term}) => term.toLowerCase().replace(/[ -]/g, ''));
    const keywords = sortBy(Object.values(usesByTerm).map(buildCandidate).filter(isKeyword), 'term');
    const keywordsByAbility = new Map(
        keywords.flatMap(({term, uses}) => uses.map(({ability, parameter}) => [ability, parameter ? `${term} ${parameter}` : term])),
    );
    return {
        cards: cards.map((card) => (card.kind === 'stat' ? {...card, stats: moveKeywordsToSides(card.stats, keywordsByAbility)} : card)),
        glossaryTerms: keywords.filter(({definition}) => definition).map(buildGlossaryTerm),
    };
}
