import isEqual from 'lodash/isEqual';
import {normalizeName} from 'core/sync/normalizeName';
import {countCodePoints, MAX_ROSTER_NAME_LENGTH, truncateCodePoints} from 'server/domain/limits';

/**
 * @typedef {object} RosterContent
 * @property {string} name
 * @property {?string} affiliationId
 * @property {?string} formatId Null selects the Classic format.
 * @property {{id: string, custom: boolean}[]} characterRefs
 * @property {string[]} tacticCardIds
 * @property {string[]} crisisCardIds Secure and Extract crises.
 * @property {number} catalogVersion The catalog version at the last save.
 */

/** @returns {RosterContent} */
export function createRosterContent(fields) {
    return {name: '', affiliationId: null, formatId: null, characterRefs: [], tacticCardIds: [], crisisCardIds: [], catalogVersion: 0, ...fields};
}

/** Compares the fields that a player edits, which excludes `catalogVersion`. */
export function isSameRosterContent(firstContent, secondContent) {
    return isEqual({...firstContent, catalogVersion: 0}, {...secondContent, catalogVersion: 0});
}

/** Returns `content` as it is saved. Recording the catalog version clears "Updated card". */
export function prepareRosterContent(content, catalog) {
    return {...content, name: normalizeName(content.name), catalogVersion: catalog.version};
}

/** Shortens `name` as far as needed for `suffix` to fit. */
export function appendNameSuffix(name, suffix) {
    return truncateCodePoints(name, MAX_ROSTER_NAME_LENGTH - countCodePoints(suffix)).trimEnd() + suffix;
}
