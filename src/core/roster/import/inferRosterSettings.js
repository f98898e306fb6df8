import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import {CLASSIC_FORMAT} from 'server/domain/rosterFormats';
import {validateRoster} from 'server/domain/rosterValidation';

const TACTIC_SCORE = 100;
const MEMBER_SCORE = 1;
/** A leader decides between affiliations with equally many members. */
const LEADER_SCORE = 1.5;

/** Returns the affiliation that the most tactics require, else the one that most of the characters share, else null. */
export function inferAffiliationId(characters, tactics) {
    const scoresById = new Map([[null, characters.length / 2]]);
    const addScore = (id, score) => scoresById.set(id, (scoresById.get(id) ?? 0) + score);

    characters.forEach(({affiliationIds, ledAffiliationIds}) =>
        affiliationIds.forEach((id) => addScore(id, ledAffiliationIds.includes(id) ? LEADER_SCORE : MEMBER_SCORE)),
    );
    tactics.forEach(({affiliationIds}) => affiliationIds.forEach((id) => addScore(id, TACTIC_SCORE)));
    return maxBy([...scoresById.keys()], (id) => scoresById.get(id));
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
    const getFormatCost = ({id}) => sumBy(validateRoster({...content, formatId: id}, catalog, customEntriesById).problems, getProblemCost);
    return minBy([CLASSIC_FORMAT, ...catalog.rosterFormats], getFormatCost).id;
}
