import difference from 'lodash/difference';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import {getEntry} from 'core/catalog/entries';
import {sortByName} from 'core/catalog/nameOrder';
import {getEntryMiniatureIds, getItemBoxSetIds, getItemIndex} from './itemIndex';

/**
 * Returns a short list of box sets that hold `entries`, most useful first, and the entries that no box set holds.
 *
 * @returns {{covers: {boxSet: object, entries: object[]}[], uncoveredEntries: object[]}} `boxSet` is an entry too.
 */
export function findCoveringBoxSets(entries, catalog) {
    const requirements = entries.map((entry) => ({entry, boxSets: listCandidateBoxSets(entry, catalog)}));
    const [coverable, uncoverable] = partition(requirements, ({boxSets}) => boxSets.length > 0);
    const covers = removeRedundantBoxSets(chooseBoxSets(coverable), coverable).map((boxSet) => ({
        boxSet,
        entries: listCovered(coverable, boxSet).map(({entry}) => entry),
    }));

    return {covers: orderBy(covers, 'entries.length', 'desc'), uncoveredEntries: uncoverable.map(({entry}) => entry)};
}

/** A card pack that reprints a stat card puts no miniature on the table, so it is a candidate only when no box set holds one. */
function listCandidateBoxSets(entry, catalog) {
    const itemIndex = getItemIndex(catalog);
    const miniatureBoxSetIds = getEntryMiniatureIds(itemIndex, entry).flatMap((miniatureId) => getItemBoxSetIds(itemIndex, 'miniature', miniatureId));
    const boxSetIds = miniatureBoxSetIds.length > 0 ? miniatureBoxSetIds : getItemBoxSetIds(itemIndex, 'card', entry.cardId);

    return sortByName(uniq(boxSetIds).map((boxSetId) => getEntry(catalog, 'boxSet', boxSetId)));
}

function listCovered(requirements, boxSet) {
    return requirements.filter(({boxSets}) => boxSets.includes(boxSet));
}

/** Greedy set cover. The requirement with the fewest candidates goes first, and a tie goes to the smaller box set. */
function chooseBoxSets(requirements) {
    if (requirements.length === 0) {
        return [];
    }
    const countCovered = (boxSet) => listCovered(requirements, boxSet).length;
    const [bestBoxSet] = orderBy(minBy(requirements, 'boxSets.length').boxSets, [countCovered, 'row.miniatureIds.length'], ['desc', 'asc']);

    return [bestBoxSet, ...chooseBoxSets(difference(requirements, listCovered(requirements, bestBoxSet)))];
}

function removeRedundantBoxSets(chosenBoxSets, requirements) {
    let keptBoxSets = chosenBoxSets;
    for (const boxSet of chosenBoxSets) {
        const otherBoxSets = without(keptBoxSets, boxSet);
        if (requirements.every(({boxSets}) => boxSets.some((candidate) => otherBoxSets.includes(candidate)))) {
            keptBoxSets = otherBoxSets;
        }
    }
    return keptBoxSets;
}
