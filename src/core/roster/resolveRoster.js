import {getRosterFormat, getSectionLimits, ROSTER_SECTIONS} from 'server/domain/rosterFormats';
import {getReferenceKey, listRosterReferences} from 'server/domain/rosterReferences';
import {isRestricted, validateRoster} from 'server/domain/rosterValidation';
import {getReferenceEntry} from './entryReferences';
import {findUpdatedCardId} from './findUpdatedCardId';

const UNAVAILABLE_CODES = ['card_retired', 'card_unknown', 'custom_card_deleted'];

/**
 * @typedef {object} RosterItem
 * @property {string} key Unique in the roster, duplicates included, and stable across reordering.
 * @property {import('server/domain/rosterReferences').RosterReference} reference
 * @property {import('core/catalog/entries').Entry} entry
 * @property {?object} problem The first problem that `validateRoster` reports for the card.
 * @property {boolean} isAvailable False for a retired, unknown or deleted card.
 * @property {boolean} isRestricted
 * @property {?string} updatedCardId One of the entry's cards with errata newer than the roster's `catalogVersion`.
 */

/**
 * Joins `content` with the catalog and validates it. Screens and exports read the result.
 * @param {Map<string, import('core/catalog/entries').Entry>} customEntriesById
 */
export function resolveRoster(content, catalog, customEntriesById) {
    const {status, problems} = validateRoster(content, catalog, customEntriesById);
    const format = getRosterFormat(content.formatId, catalog);
    const references = listRosterReferences(content, catalog);
    const referenceKeys = references.map(getReferenceKey);

    const items = references.map((reference, index) => {
        const referenceKey = referenceKeys[index];
        const entry = getReferenceEntry(reference, catalog, customEntriesById);
        const problem = problems.find((candidate) => candidate.reference && getReferenceKey(candidate.reference) === referenceKey) ?? null;
        return {
            key: referenceKeys.indexOf(referenceKey) === index ? referenceKey : `${referenceKey}:${index}`,
            reference,
            entry,
            problem,
            isAvailable: !UNAVAILABLE_CODES.includes(problem?.code),
            isRestricted: isRestricted(reference, format, catalog),
            updatedCardId: findUpdatedCardId(entry, content.catalogVersion, catalog),
        };
    });
    const sections = Object.fromEntries(ROSTER_SECTIONS.map((section) => [section, items.filter(({reference}) => reference.section === section)]));

    return {
        name: content.name,
        affiliation: catalog.affiliationsById.get(content.affiliationId) ?? catalog.retiredAffiliationsById.get(content.affiliationId) ?? null,
        format,
        limits: getSectionLimits(format),
        status,
        problems,
        hasUpdatedCard: items.some(({updatedCardId}) => updatedCardId !== null),
        sections,
        items: Object.values(sections).flat(),
    };
}
