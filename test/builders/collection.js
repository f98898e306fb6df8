import {createOwnedItem} from 'core/collection/items';
import {buildAffiliation, buildBoxSet, buildCharacter, buildCrisisCard, buildMiniature, buildStatCard, buildTacticCard} from './catalog';

const CHARACTERS = [
    {name: 'Stormcaller', affiliationIds: ['skywatch']},
    {name: 'Kestrel', affiliationIds: ['skywatch']},
    {name: 'Old Fang', affiliationIds: ['wildkin']},
];

/** Builds catalog tables with three box sets. Air Cover comes in two of them, and Plan B in none. */
export function buildCollectionTables(overrides) {
    return {
        affiliations: [buildAffiliation(), buildAffiliation({name: 'Wildkin'})],
        characters: CHARACTERS.map(buildCharacter),
        cards: [
            ...CHARACTERS.map(({name}) => buildStatCard({name})),
            buildTacticCard({restrictionAffiliationIds: ['skywatch']}),
            buildTacticCard({name: 'Plan B'}),
            buildCrisisCard({name: 'Blackout'}),
        ],
        miniatures: CHARACTERS.map(({name}) => buildMiniature({name})),
        boxSets: [
            buildBoxSet({
                name: 'Core Set',
                sku: 'HC-1',
                miniatureIds: ['miniature-stormcaller'],
                cardIds: ['stat-stormcaller', 'tactic-air-cover', 'crisis-blackout'],
            }),
            buildBoxSet({name: 'Skywatch Pack', sku: 'HC-2', miniatureIds: ['miniature-kestrel'], cardIds: ['stat-kestrel', 'tactic-air-cover']}),
            buildBoxSet({name: 'Fang Pack', sku: 'HC-10', miniatureIds: ['miniature-old-fang'], cardIds: ['stat-old-fang']}),
        ],
        ...overrides,
    };
}

export function buildOwnedItem(itemType, itemId, quantity = 1) {
    return createOwnedItem({itemType, itemId}, quantity);
}
