import {CLASSIC_FORMAT} from 'server/domain/rosterFormats';
import {validateRoster} from 'server/domain/rosterValidation';

const TACTIC_WEIGHT = 100;
const LEADER_WEIGHT = 0.5;

/** Returns the affiliation that the most tactics require, else the one that more than half of the characters share, else null. */
export function inferAffiliationId(entries) {
    const scoresById = new Map();
    let characterCount = 0;
    entries.forEach(({type, affiliationIds, ledAffiliationIds}) => {
        characterCount += type === 'character' ? 1 : 0;
        affiliationIds.forEach((id) => {
            const characterWeight = ledAffiliationIds.includes(id) ? 1 + LEADER_WEIGHT : 1;
            scoresById.set(id, (scoresById.get(id) ?? 0) + (type === 'tactic' ? TACTIC_WEIGHT : characterWeight));
        });
    });

    let best = {id: null, score: characterCount / 2};
    scoresById.forEach((score, id) => {
        best = score > best.score ? {id, score} : best;
    });
    return best.id;
}

/** Card counts identify a format better than its card lists do: a roster with a banned card is still meant for that format. */
function getProblemCost({code, count, limit}) {
    if (code === 'too_many_cards') {
        return 1000 * (count - limit);
    }
    if (code === 'too_few_crises') {
        return count === 0 ? 0 : 100;
    }
    return 1;
}

/** Returns the id of the format that `content` is closest to. Classic wins a tie. */
export function inferFormatId(content, catalog, customEntriesById) {
    const formatIds = [CLASSIC_FORMAT, ...catalog.rosterFormats].map(({id}) => id);
    const costs = formatIds.map((formatId) =>
        validateRoster({...content, formatId}, catalog, customEntriesById).problems.reduce((cost, problem) => cost + getProblemCost(problem), 0),
    );
    return formatIds[costs.indexOf(Math.min(...costs))];
}
