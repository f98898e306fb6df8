import isEqual from 'lodash/isEqual';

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
