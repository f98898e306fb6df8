import {groupResults} from 'core/search/catalogResults';

const COLLAPSED_RULES_COUNT = 4;

/**
 * Flattens results into the items of a virtualized list: for each section a `header`, then the matching items.
 * A common word occurs all over the rules, so until `isExpanded` an `expander` stands for most of them when another section follows.
 */
export function createResultItems(results, isExpanded) {
    return groupResults(results).flatMap((section, sectionIndex, sections) => {
        const header = {type: 'header', key: section.name};
        const items = section.results.map(({item}) => item);
        const hiddenCount = items.length - COLLAPSED_RULES_COUNT;
        const isCollapsed = !isExpanded && section.name === 'rules' && sectionIndex < sections.length - 1 && hiddenCount > 1;

        return isCollapsed ? [header, ...items.slice(0, COLLAPSED_RULES_COUNT), {type: 'expander', key: 'expander', hiddenCount}] : [header, ...items];
    });
}
