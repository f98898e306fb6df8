import {createSearchIndex} from './createSearchIndex';
import {getPassageFields, listEntryPassages} from './entryPassages';
import {listEntryTags} from './listEntryTags';
import {indexNames, matchTerms, NameMatch} from './matchNames';
import {parseQuery} from './parseQuery';
import {searchItems} from './searchItems';

function listWordsOutsideName(name, queryText) {
    const names = indexNames([name]);
    return parseQuery(queryText)
        .terms.filter((term) => matchTerms(names, [term]) === NameMatch.NONE)
        .map(({word}) => word);
}

/**
 * Returns the passage that explains why `entry` matches `queryText`. It is computed for each visible row, not for each result.
 *
 * @returns {import('./entryPassages').Passage}
 */
export function findMatchingPassage(entry, queryText) {
    const passages = listEntryPassages(entry);
    const [namePassage] = passages;
    const wordsOutsideName = listWordsOutsideName(entry.name, queryText);
    if (wordsOutsideName.length === 0) {
        return namePassage;
    }

    const tags = listEntryTags(entry);
    const index = createSearchIndex(passages, (passage) => getPassageFields([passage], tags));
    // The words of a query may be spread over several passages, so each attempt asks for fewer of them.
    const result = searchItems(index, queryText)[0] ?? searchItems(index, wordsOutsideName.join(' '))[0] ?? searchItems(index, wordsOutsideName[0])[0];
    return result?.item ?? namePassage;
}
