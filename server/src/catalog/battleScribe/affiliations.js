export const UNAFFILIATED_NAME = 'Unaffiliated';

// Categories also classify characters for BattleScribe's own validation. Those have these names, or the form "Group - Member".
const STRUCTURAL_CATEGORY_NAMES = ['Character', UNAFFILIATED_NAME];
const LEADERSHIP_AFFILIATION_PATTERN = /\(Affiliation: ?(.+)\)$/i;

/** Returns the categories that can be affiliations. `buildAffiliations` keeps those that the catalog uses. */
export function listCandidateAffiliations(categories) {
    return categories
        .filter(({name}) => !STRUCTURAL_CATEGORY_NAMES.includes(name) && !name.includes(' - '))
        .map(({id, name}) => ({id: `affiliation-${id}`, name}));
}

export function findAffiliation(affiliations, name) {
    return affiliations.find((affiliation) => affiliation.name.toLowerCase() === name.toLowerCase());
}

function listLeaderships(candidates, cards) {
    return cards
        .filter(({kind}) => kind === 'stat')
        .flatMap(({characterId, stats}) =>
            stats.abilities
                .filter(({type}) => type === 'leadership')
                .map(({name}) => ({characterId, affiliationId: findAffiliation(candidates, name.match(LEADERSHIP_AFFILIATION_PATTERN)?.[1] ?? '')?.id})),
        );
}

export function buildAffiliations(candidates, {characters, cards}) {
    const leaderships = listLeaderships(candidates, cards);
    const usedIds = new Set([
        ...characters.flatMap(({affiliationIds}) => affiliationIds),
        ...cards.flatMap(({restrictionAffiliationIds = []}) => restrictionAffiliationIds),
        ...leaderships.map(({affiliationId}) => affiliationId),
    ]);
    return candidates
        .filter(({id}) => usedIds.has(id))
        .map(({id, name}) => {
            const leaderIds = leaderships.filter(({affiliationId}) => affiliationId === id).map(({characterId}) => characterId);
            return {id, name, leaderIds: [...new Set(leaderIds)]};
        });
}
