const MAX_NAMED_CANDIDATE_COUNT = 2;

/** Returns "A or B" for an array of named rows. */
export function formatAlternatives(rows, t) {
    return rows.map(({name}) => name).join(t('sharing:squad.alternativeSeparator'));
}

/** Returns the sentence that tells the player what is wrong with a squad, or what can still join it. */
export function describeSquad({candidates, members, remainingThreat, alterEgoConflict}, t) {
    const threat = Math.abs(remainingThreat);
    const exactEntries = candidates.filter(({status}) => status === 'fillsExactly').map(({entry}) => entry);

    if (members.length === 0) {
        return t('sharing:squad.hints.empty');
    }
    if (alterEgoConflict) {
        return t('sharing:squad.hints.alterEgoConflict', {first: alterEgoConflict[0].name, second: alterEgoConflict[1].name});
    }
    if (remainingThreat <= 0) {
        return t(remainingThreat === 0 ? 'sharing:squad.hints.full' : 'sharing:squad.hints.overLimit', {threat});
    }
    if (exactEntries.length > MAX_NAMED_CANDIDATE_COUNT) {
        return t('sharing:squad.hints.manyFillExactly', {characterCount: exactEntries.length, threat});
    }
    if (exactEntries.length > 0) {
        return t('sharing:squad.hints.fillsExactly', {names: formatAlternatives(exactEntries, t), threat});
    }
    return t(candidates.some(({status}) => status === 'fits') ? 'sharing:squad.hints.remaining' : 'sharing:squad.hints.nobodyFits', {threat});
}
