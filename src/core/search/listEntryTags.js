import {FACETS} from 'core/browse/facets';

const WORDS_BY_TYPE = {
    character: ['character'],
    tactic: ['team tactic'],
    crisis: ['crisis', 'crises'],
    miniature: ['miniature', 'model'],
    boxSet: ['box set'],
    active: ['active'],
    reactive: ['reactive'],
    crisis_secure: ['secure'],
    crisis_extract: ['extract'],
};

/** Returns the `tags` of an entry's `SearchFields`: its type, threat and affiliations. `rewriteWords` turns "threat 3" into "3t". */
export function listEntryTags(entry) {
    const {type, threat, affiliations, ledAffiliationIds} = entry;
    const cardTypes = FACETS.cardType.entryTypes.includes(type) ? FACETS.cardType.getValues(entry) : [];

    return [
        ...[type, ...cardTypes].filter(Boolean).map((typeName) => WORDS_BY_TYPE[typeName]),
        threat === null ? [] : [`${threat}`, `${threat}t`],
        ...affiliations.map(({id, name}) => (ledAffiliationIds.includes(id) ? [name, 'leader'] : [name])),
    ];
}
