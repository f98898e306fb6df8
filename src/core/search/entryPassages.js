import uniq from 'lodash/uniq';
import {listEntryTags} from './listEntryTags';

/**
 * One searchable part of an entry: a name, an alter ego, an ability, a keyword or a paragraph.
 *
 * @typedef {object} Passage
 * @property {'name'|'alias'|'label'|'text'} field The search field of `title`.
 * @property {?string} title
 * @property {?string} text
 * @property {?string} cardId The card that shows the passage.
 */

function listCardPassages({id: cardId, text, stats}) {
    const {sides = [], abilities = [], setup, scoring} = stats;
    const keywords = uniq(sides.flatMap((side) => side.keywords));

    return [
        ...abilities.map((ability) => ({field: 'label', title: ability.name, text: ability.text, cardId})),
        ...keywords.map((keyword) => ({field: 'label', title: keyword, text: null, cardId})),
        ...[text, setup, scoring].filter(Boolean).map((paragraph) => ({field: 'text', title: null, text: paragraph, cardId})),
    ];
}

/** @returns {Passage[]} */
export function listEntryPassages({name, cardId, cards, row}) {
    const otherForms = cards.filter((card) => card.name !== name);

    return [
        {field: 'name', title: name, text: null, cardId},
        ...otherForms.map((card) => ({field: 'name', title: card.name, text: null, cardId: card.id})),
        {field: 'alias', title: row.alterEgo ?? row.sku ?? null, text: null, cardId},
        ...cards.flatMap(listCardPassages),
    ];
}

function getTitles(passages, field) {
    return passages.filter((passage) => passage.field === field).map(({title}) => title);
}

/** @returns {import('./createSearchIndex').SearchFields} */
export function getPassageFields(passages, tags) {
    return {
        name: getTitles(passages, 'name'),
        aliases: getTitles(passages, 'alias'),
        labels: getTitles(passages, 'label'),
        tags,
        texts: passages.map(({text}) => text),
    };
}

export function getEntrySearchFields(entry) {
    return getPassageFields(listEntryPassages(entry), listEntryTags(entry));
}
