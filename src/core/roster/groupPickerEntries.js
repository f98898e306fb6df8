import groupBy from 'lodash/groupBy';

const GROUP_ORDER = ['pinned', 'affiliated', 'unrestricted', 'custom', 'other'];

function getGroupId(entry, affiliationId) {
    if (entry.affiliationIds.includes(affiliationId)) {
        return 'affiliated';
    }
    if (entry.type === 'tactic' && entry.affiliationIds.length === 0) {
        return 'unrestricted';
    }
    return entry.isCustom ? 'custom' : 'other';
}

/** Returns the non-empty groups of `entries` as `{id, entries}`, those of `pinnedKeys` first and then the cards of `affiliationId`. */
export function groupPickerEntries(entries, affiliationId, pinnedKeys) {
    const entriesByGroupId = groupBy(entries, (entry) => (pinnedKeys.includes(entry.key) ? 'pinned' : getGroupId(entry, affiliationId)));
    return GROUP_ORDER.filter((id) => entriesByGroupId[id]).map((id) => ({id, entries: entriesByGroupId[id]}));
}
