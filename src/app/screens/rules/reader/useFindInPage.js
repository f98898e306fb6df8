import {useMemo, useState} from 'react';
import {findNearestMatchIndex, findPageMatches} from 'core/rules/pageMatches';

function wrapIndex(index, length) {
    return length > 0 ? ((index % length) + length) % length : 0;
}

/** The state of search in page. A new query selects its first match at or below the block that `getCurrentBlockIndex` returns. */
export function useFindInPage(parsedDocument, start, getCurrentBlockIndex) {
    const [search, setSearch] = useState({queryText: start.queryText, originBlockIndex: start.position.blockIndex, stepCount: 0});
    const {queryText, originBlockIndex, stepCount} = search;
    const matches = useMemo(() => findPageMatches(parsedDocument, queryText), [parsedDocument, queryText]);
    const matchIndex = wrapIndex(findNearestMatchIndex(matches, originBlockIndex) + stepCount, matches.length);
    // A new object for each step, so that stepping to the only match scrolls back to it.
    const currentMatch = useMemo(() => matches[matchIndex] && {...matches[matchIndex], stepCount}, [matches, matchIndex, stepCount]);

    // The origin stays while a word is typed, so the matches of its first letters do not carry the search down the page.
    function setQueryText(nextQueryText) {
        const isSameSearch = queryText !== '' && stepCount === 0 && (nextQueryText.startsWith(queryText) || queryText.startsWith(nextQueryText));
        setSearch({queryText: nextQueryText, originBlockIndex: isSameSearch ? originBlockIndex : getCurrentBlockIndex(), stepCount: 0});
    }

    return {
        queryText,
        matches,
        matchIndex,
        currentMatch,
        setQueryText,
        selectNextMatch: () => setSearch({...search, stepCount: stepCount + 1}),
        selectPreviousMatch: () => setSearch({...search, stepCount: stepCount - 1}),
    };
}
