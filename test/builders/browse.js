import {
    buildAbility,
    buildAffiliation,
    buildBoxSet,
    buildCharacter,
    buildCrisisCard,
    buildMiniature,
    buildSide,
    buildStatCard,
    buildTacticCard,
} from './catalog';

/** Builds a small catalog in which every facet has at least two values. The rows are not in name order. */
export function buildBrowseTables(overrides) {
    return {
        affiliations: [buildAffiliation({name: 'Wildkin'}), buildAffiliation({name: 'Skywatch', leaderIds: ['stormcaller']})],
        characters: [
            buildCharacter({name: 'Stormcaller', threat: 4, affiliationIds: ['skywatch']}),
            buildCharacter({name: 'Old Fang', threat: 3, affiliationIds: ['wildkin'], alterEgo: 'Ida Marrow'}),
            buildCharacter({name: 'Kestrel', threat: 3, affiliationIds: ['wildkin', 'skywatch']}),
            buildCharacter({name: 'Élan', threat: 2}),
        ],
        cards: [
            buildStatCard({name: 'Stormcaller', sides: [buildSide({keywords: ['Immunity [Shock]', 'Stealth']})]}),
            buildStatCard({name: 'Old Fang', abilities: [buildAbility({name: 'Howl', text: 'Remove a storm token within {range} 2.'})]}),
            buildStatCard({name: 'Kestrel', sides: [buildSide({keywords: ['Stealth']})]}),
            buildStatCard({name: 'Élan'}),
            buildTacticCard({name: 'Air Cover', restrictionAffiliationIds: ['skywatch']}),
            buildTacticCard({name: 'Weather the Storm', stats: {timing: 'reactive', abilities: []}}),
            buildTacticCard({name: 'Back Door', stats: {timing: 'either', abilities: []}}),
            buildCrisisCard({name: 'Ion Storm', kind: 'crisis_secure', threat: 18}),
            buildCrisisCard({name: 'Vault Breach', kind: 'crisis_extract', threat: 17}),
        ],
        miniatures: [buildMiniature({name: 'Stormcaller'})],
        boxSets: [buildBoxSet({name: 'Core Set', miniatureIds: ['miniature-stormcaller']}), buildBoxSet({name: 'Card Pack', sku: 'HC-02'})],
        ...overrides,
    };
}
