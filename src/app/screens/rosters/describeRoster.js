import {joinDetails} from 'app/i18n/describeEntry';
import {normalizeName} from 'core/sync/normalizeName';
import {getReferenceKey} from 'server/domain/rosterReferences';

/** `roster` is a roster's content or a resolved roster. */
export function getRosterTitle(roster, t) {
    return normalizeName(roster.name) || t('rosters:untitled');
}

export function getItemName({entry, reference}, t) {
    return entry.name || t(reference.isCustom ? 'rosters:deletedCustomCard' : 'rosters:unknownCard');
}

/** Returns a line such as "Skywatch · 10 characters". A roster without an affiliation is known by its first character. */
export function describeRoster({affiliation, sections: {characters}}, t) {
    const customCount = characters.filter(({reference}) => reference.isCustom).length;

    return joinDetails([
        affiliation?.name ?? (characters.length > 0 && getItemName(characters[0], t)),
        t('rosters:cardCount.characters', {count: characters.length}),
        customCount > 0 && t('rosters:customCount', {count: customCount}),
    ]);
}

/** Describes a problem that has a `reference`, without the card's name. */
export function describeCardProblem({code, affiliationIds = []}, format, catalog, t) {
    const affiliationNames = affiliationIds.map((id) => (catalog.affiliationsById.get(id) ?? catalog.retiredAffiliationsById.get(id))?.name ?? id);
    return t(`rosters:cardProblems.${code}`, {format: format.name, affiliations: affiliationNames.join(t('rosters:problems.alternativeSeparator'))});
}

export function findRosterItem(roster, reference) {
    return roster.items.find(({key}) => key === getReferenceKey(reference));
}

export function describeProblem(problem, roster, catalog, t) {
    const {code, reference, references = [], section, count, limit} = problem;
    const getName = (cardReference) => getItemName(findRosterItem(roster, cardReference), t);
    const formatCardCount = (cardCount) => t(`rosters:cardCount.${section}`, {count: cardCount});

    if (reference) {
        return joinDetails([getName(reference), describeCardProblem(problem, roster.format, catalog, t)]);
    }
    switch (code) {
        case 'too_few_crises':
            return t('rosters:problems.too_few_crises', {expected: formatCardCount(limit), actualCount: count});
        case 'too_many_cards':
            return t('rosters:problems.too_many_cards', {actual: formatCardCount(count), limit});
        default:
            return t(`rosters:problems.${code}`, {limit, names: references.map(getName).join(', ')});
    }
}

/** Returns why `roster` cannot be exported or published, in one line. */
export function describeInvalidity(roster, catalog, t) {
    const problem = describeProblem(roster.problems[0], roster, catalog, t);
    return roster.problems.length > 1 ? t('rosters:problems.andMore', {problem, count: roster.problems.length - 1}) : problem;
}

export function describeRefusal({code, section, limit}, cardName, t) {
    return t(`rosters:refusals.${code}`, {name: cardName, cards: section && t(`rosters:cardCount.${section}`, {count: limit})});
}
