import {getDistinguishingAlterEgo} from 'core/catalog/getDistinguishingAlterEgo';
import {normalizeName} from 'core/sync/normalizeName';

/** The text of an export is read by other programs, so it is not translated. */
export const CUSTOM_LABEL = '(custom)';

export function getExportCode(entry) {
    return entry.cards[0]?.exportCode ?? null;
}

function getExportName({entry}, catalog) {
    const alterEgo = getDistinguishingAlterEgo(entry, catalog);
    return alterEgo ? `${entry.name} (${alterEgo})` : entry.name;
}

function formatTabletopLine(item, catalog) {
    if (item.reference.isCustom) {
        return `${item.entry.name} ${CUSTOM_LABEL}`;
    }
    const name = getExportName(item, catalog);
    const code = getExportCode(item.entry);
    return code ? `${name} [${code}]` : name;
}

function formatTournamentLine(item, catalog) {
    const {ledAffiliationIds, threat, type} = item.entry;
    const leaderMark = ledAffiliationIds.length > 0 ? '* ' : '';
    const threatSuffix = type === 'tactic' || threat === null ? '' : ` (${threat})`;
    return `${leaderMark}${getExportName(item, catalog)}${threatSuffix}`;
}

/**
 * @typedef {object} RosterExport
 * @property {string} text
 * @property {?string} rosterCode The export codes joined by commas, if the format has one and every listed card has a code.
 * @property {string[]} omittedNames The cards that the other program does not receive: custom cards, and for the tabletop any card without a code.
 */

/**
 * @param roster The result of `resolveRoster`.
 * @returns {RosterExport}
 */
export function exportForTabletop(roster, catalog) {
    const lines = [normalizeName(roster.name), ...roster.items.map((item) => formatTabletopLine(item, catalog))];
    const uncodedItems = roster.items.filter(({entry}) => getExportCode(entry) === null);
    return {text: lines.join('\n'), rosterCode: null, omittedNames: uncodedItems.map(({entry}) => entry.name)};
}

/**
 * @param roster The result of `resolveRoster`.
 * @returns {RosterExport}
 */
export function exportForTournament(roster, catalog) {
    const {tactics, secure, extract} = roster.sections;
    const characters = roster.sections.characters.filter(({reference}) => !reference.isCustom);
    const codes = [...characters, ...tactics, ...secure, ...extract].map(({entry}) => getExportCode(entry));
    const rosterCode = codes.length > 0 && codes.every(Boolean) ? codes.join(',') : null;
    const formatBlock = (heading, items) => [heading, ...items.map((item) => formatTournamentLine(item, catalog))].join('\n');

    const blocks = [
        normalizeName(roster.name),
        formatBlock(`Characters (${characters.length})`, characters),
        formatBlock(`Team Tactics (${tactics.length})`, tactics),
        formatBlock('Secure Crisis', secure),
        formatBlock('Extract Crisis', extract),
        rosterCode,
    ];
    return {
        text: blocks.filter(Boolean).join('\n\n'),
        rosterCode,
        omittedNames: roster.items.filter(({reference}) => reference.isCustom).map(({entry}) => entry.name),
    };
}
