import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {getRowsByIds} from 'core/catalog/getRowsByIds';

/** @typedef {import('core/catalog/entries').Entry} Entry */

/**
 * @typedef {object} SquadCandidate
 * @property {Entry} entry
 * @property {'selected'|'fits'|'fillsExactly'|'overLimit'|'sameAlterEgo'} status
 */

/**
 * @typedef {object} Squad
 * @property {SquadCandidate[]} candidates Every playable character, in roster order.
 * @property {Entry[]} members
 * @property {number} threatLimit
 * @property {number} usedThreat
 * @property {number} remainingThreat Negative when the squad exceeds the limit.
 * @property {?Entry[]} alterEgoConflict Two members with one alter ego.
 * @property {{affiliation: object, memberCount: number, leaders: Entry[]}[]} affiliations Those of more than half of the members, the roster's own first.
 * @property {Entry[]} usableTactics
 * @property {Entry[]} unusableTactics Those restricted to affiliations that the squad lacks.
 */

/**
 * Evaluates a selection of characters from a resolved roster. Keys that the roster no longer holds are ignored.
 * @returns {Squad}
 */
export function planSquad(roster, {entryKeys, threatLimit}, catalog) {
    const characters = listPlayableEntries(roster.sections.characters);
    const members = characters.filter(({key}) => entryKeys.includes(key));
    const usedThreat = sumBy(members, ({threat}) => threat ?? 0);
    const remainingThreat = threatLimit - usedThreat;
    const affiliations = listSquadAffiliations(members, roster.affiliation?.id, catalog);
    const [usableTactics, unusableTactics] = partition(listPlayableEntries(roster.sections.tactics), (tactic) => isTacticUsable(tactic, affiliations));

    return {
        candidates: characters.map((entry) => ({entry, status: getCandidateStatus(entry, members, remainingThreat)})),
        members,
        threatLimit,
        usedThreat,
        remainingThreat,
        alterEgoConflict: findAlterEgoConflict(members),
        affiliations,
        usableTactics,
        unusableTactics,
    };
}

function listPlayableEntries(items) {
    return uniq(items.filter(({isAvailable, problem}) => isAvailable && problem?.code !== 'card_banned').map(({entry}) => entry));
}

function findMemberWithSameAlterEgo(entry, members) {
    return entry.row.alterEgo ? members.find((member) => member !== entry && member.row.alterEgo === entry.row.alterEgo) : undefined;
}

function findAlterEgoConflict(members) {
    const member = members.find((entry) => findMemberWithSameAlterEgo(entry, members));
    return member ? [member, findMemberWithSameAlterEgo(member, members)] : null;
}

function getCandidateStatus(entry, members, remainingThreat) {
    if (members.includes(entry)) {
        return 'selected';
    }
    if (findMemberWithSameAlterEgo(entry, members)) {
        return 'sameAlterEgo';
    }
    if (entry.threat > remainingThreat) {
        return 'overLimit';
    }
    return entry.threat === remainingThreat ? 'fillsExactly' : 'fits';
}

function listSquadAffiliations(members, rosterAffiliationId, catalog) {
    const affiliations = getRowsByIds(catalog.affiliationsById, uniq(members.flatMap(({affiliationIds}) => affiliationIds)));
    const squadAffiliations = affiliations
        .map((affiliation) => ({
            affiliation,
            memberCount: members.filter(({affiliationIds}) => affiliationIds.includes(affiliation.id)).length,
            leaders: members.filter(({ledAffiliationIds}) => ledAffiliationIds.includes(affiliation.id)),
        }))
        .filter(({memberCount}) => memberCount > members.length / 2);
    return orderBy(squadAffiliations, [({affiliation}) => affiliation.id === rosterAffiliationId, 'leaders.length', 'memberCount'], ['desc', 'desc', 'desc']);
}

function isTacticUsable({row: {restrictionAffiliationIds}}, squadAffiliations) {
    return restrictionAffiliationIds.length === 0 || squadAffiliations.some(({affiliation}) => restrictionAffiliationIds.includes(affiliation.id));
}
