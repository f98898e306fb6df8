import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectRulesDocuments} from 'app/store/rulesSelectors';
import {parseRulesDocument} from 'core/rules/parseRulesDocument';

const START_DELAY_MS = 1000;
const INTERVAL_MS = 100;

/** Fills the cache of parsed documents, one at a time once the first screen is up, so that neither the Rules tab nor a search waits for all of them. */
export function useRulesPreparsing() {
    const rulesDocuments = useSelector(selectRulesDocuments);

    useEffect(() => {
        const timeoutIds = rulesDocuments.map((rulesDocument, index) =>
            setTimeout(() => parseRulesDocument(rulesDocument), START_DELAY_MS + index * INTERVAL_MS),
        );
        return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    }, [rulesDocuments]);
}
