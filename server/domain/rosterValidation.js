import {getRosterFormat, getSectionLimits, ROSTER_SECTIONS, SECTION_BY_CARD_KIND} from './rosterFormats.js';
import {getReferenceCardIds, getReferenceKey, listRosterReferences} from './rosterReferences.js';

/** Problems that adding cards resolves. Any other code makes the roster invalid. */
const INCOMPLETE_CODES = ['no_characters', 'too_few_crises'];

function getAvailabilityCode(reference, catalog, customCardsById) {
    if (reference.isCustom) {
        return customCardsById.has(reference.id) ? null : 'custom_card_deleted';
    }
    if (reference.section === 'characters' && !catalog.charactersById.has(reference.id)) {
        return catalog.retiredCharactersById.has(reference.id) ? 'card_retired' : 'card_unknown';
    }
    const [mainCardId] = getReferenceCardIds(reference, catalog);
    const card = catalog.cardsById.get(mainCardId);
    if (!card) {
        return reference.section === 'characters' || catalog.retiredCardsById.has(mainCardId) ? 'card_retired' : 'card_unknown';
    }
    return SECTION_BY_CARD_KIND[card.kind] === reference.section ? null : 'card_kind_mismatch';
}

function isListed(reference, listedCardIds, catalog) {
    return getReferenceCardIds(reference, catalog).some((cardId) => listedCardIds.includes(cardId));
}

export function isRestricted(reference, format, catalog) {
    return isListed(reference, format.restrictedCardIds, catalog);
}

/** Returns the problem that `reference` has in the roster `content`, or would have if it were added, or null. */
export function findCardProblem(reference, content, catalog, customCardsById) {
    const availabilityCode = getAvailabilityCode(reference, catalog, customCardsById);
    if (availabilityCode) {
        return {code: availabilityCode, reference};
    }
    const format = getRosterFormat(content.formatId, catalog);
    if (isListed(reference, format.bannedCardIds, catalog)) {
        return {code: 'card_banned', reference};
    }
    if (reference.section === 'tactics' && format.enforcesTacticAffiliation) {
        const affiliationIds = catalog.cardsById.get(reference.id).restrictionAffiliationIds;
        if (affiliationIds.length > 0 && !affiliationIds.includes(content.affiliationId)) {
            return {code: 'affiliation_required', reference, affiliationIds};
        }
    }
    return null;
}

function findSettingProblems({formatId, affiliationId}, catalog) {
    const problems = [];
    if (formatId && !catalog.rosterFormatsById.has(formatId)) {
        problems.push({code: 'format_retired', formatId});
    }
    if (affiliationId && !catalog.affiliationsById.has(affiliationId)) {
        problems.push({code: 'affiliation_retired', affiliationId});
    }
    return problems;
}

function findDuplicateProblems(references) {
    const keys = references.map(getReferenceKey);
    return references.filter((_reference, index) => keys.indexOf(keys[index]) < index).map((reference) => ({code: 'duplicate_card', reference}));
}

function findRestrictedProblems(references, format, catalog) {
    const restrictedReferences = references.filter((reference) => isRestricted(reference, format, catalog));
    const limit = format.maxRestrictedCount ?? Infinity;
    return restrictedReferences.length > limit
        ? [{code: 'too_many_restricted', count: restrictedReferences.length, limit, references: restrictedReferences}]
        : [];
}

function findCountProblem(section, count, limit) {
    if (count > limit) {
        return {code: 'too_many_cards', section, count, limit};
    }
    if (section === 'characters' && count === 0) {
        return {code: 'no_characters', section};
    }
    if ((section === 'secure' || section === 'extract') && count < limit) {
        return {code: 'too_few_crises', section, count, limit};
    }
    return null;
}

/**
 * Checks a roster against its format and the current catalog.
 *
 * @param content `{affiliationId, formatId, characterRefs, tacticCardIds, crisisCardIds}`.
 * @param catalog The Maps `charactersById`, `cardsById`, `affiliationsById`, `rosterFormatsById`, `retiredCharactersById` and `retiredCardsById`.
 * @param {Map<string, object>} customCardsById The owner's custom cards, deleted ones excluded.
 * @returns {{status: 'valid'|'incomplete'|'invalid', problems: {code: string}[]}}
 */
export function validateRoster(content, catalog, customCardsById) {
    const format = getRosterFormat(content.formatId, catalog);
    const limits = getSectionLimits(format);
    const references = listRosterReferences(content, catalog);
    const countCards = (section) => references.filter((reference) => reference.section === section).length;

    const problems = [
        ...findSettingProblems(content, catalog),
        ...references.map((reference) => findCardProblem(reference, content, catalog, customCardsById)),
        ...findDuplicateProblems(references),
        ...findRestrictedProblems(references, format, catalog),
        ...ROSTER_SECTIONS.map((section) => findCountProblem(section, countCards(section), limits[section])),
    ].filter(Boolean);

    if (problems.length === 0) {
        return {status: 'valid', problems};
    }
    return {status: problems.every(({code}) => INCOMPLETE_CODES.includes(code)) ? 'incomplete' : 'invalid', problems};
}
