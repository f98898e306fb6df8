import {convertToPlainText} from 'core/cardText/parseCardText';
import {createSearchIndex} from 'core/search/createSearchIndex';
import {sortGlossaryTerms} from './glossary';
import {parseRulesDocument} from './parseRulesDocument';
import {createRulesLocation} from './resolveRulesLink';
import {createRulebook} from './rulebook';
import {getSectionBodyText} from './sections';

/**
 * A searchable part of the rules. `text` is plain text.
 *
 * @typedef {({type: 'rules'|'cheatsheet'} & import('./resolveRulesLink').RulesLocation | {type: 'term', termId: string, aliases: string[]})
 *     & {key: string, name: string, text: string}} RulesItem
 */

function createSectionItems(rulesDocument) {
    const parsedDocument = parseRulesDocument(rulesDocument);
    return parsedDocument.sections.map((section) => ({
        type: rulesDocument.kind,
        key: `section:${rulesDocument.id}#${section.headingSlug ?? ''}`,
        name: section.headingText ?? rulesDocument.title,
        text: getSectionBodyText(section),
        ...createRulesLocation(rulesDocument, section),
    }));
}

function createTermItem({id, term, aliases, body}) {
    return {type: 'term', key: `term:${id}`, name: term, text: convertToPlainText(body), termId: id, aliases: aliases ?? []};
}

export function getRulesSearchFields({name, aliases, text}) {
    return {name, aliases, texts: [text]};
}

/** Returns an index of `RulesItem`s for `searchItems` and `filterByQuery`: the sections of chapters, then those of cheatsheets, then terms. */
export function createRulesSearchIndex(rulesDocuments, glossaryTerms) {
    const {chapters, cheatsheets} = createRulebook(rulesDocuments);
    const items = [...[...chapters, ...cheatsheets].flatMap(createSectionItems), ...sortGlossaryTerms(glossaryTerms).map(createTermItem)];
    return createSearchIndex(items, getRulesSearchFields);
}
