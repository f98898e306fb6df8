// Each builder returns a row as a catalog file holds it. Rows built with the defaults refer to each other.

export function buildAffiliation(overrides) {
    return {id: 'skywatch', name: 'Skywatch', leaderIds: [], color: null, ...overrides};
}

export function buildCharacter({id = 'stormcaller', ...overrides} = {}) {
    return {id, name: 'Stormcaller', alterEgo: null, cardIds: [`stat-${id}`], affiliationIds: [], threat: 4, ...overrides};
}

export function buildSide(overrides) {
    return {side: 'healthy', stamina: 6, speed: 'medium', size: 2, physicalDefense: 3, energyDefense: 4, mysticDefense: 3, keywords: [], ...overrides};
}

export function buildAbility(overrides) {
    return {name: 'Tailwind', type: 'active', cost: 2, text: 'Advance {short}.', ...overrides};
}

function buildCard(fields) {
    return {characterId: null, threat: null, text: '', imagePath: null, restrictionAffiliationIds: [], exportCode: null, ...fields};
}

export function buildStatCard({characterId = 'stormcaller', sides = [buildSide()], abilities = [buildAbility()], ...overrides} = {}) {
    return buildCard({id: `stat-${characterId}`, kind: 'stat', name: 'Stormcaller', characterId, threat: 4, stats: {sides, abilities}, ...overrides});
}

export function buildTacticCard(overrides) {
    return buildCard({id: 'tactic-air-cover', kind: 'tactic', name: 'Air Cover', stats: {timing: 'active', abilities: []}, ...overrides});
}

export function buildCrisisCard(overrides) {
    return buildCard({id: 'crisis-ion-storm', kind: 'crisis_secure', name: 'Ion Storm', threat: 18, stats: {setup: '', scoring: ''}, ...overrides});
}

export function buildErrata(overrides) {
    return {id: 'errata-1', cardId: 'stat-stormcaller', date: '2026-03-03', summary: 'Stamina raised', text: '', previousText: null, ...overrides};
}

export function buildGlossaryTerm(overrides) {
    return {id: 'term-shock', term: 'Shock', aliases: [], body: 'Rolls 1 fewer attack die.', rulesLink: null, ...overrides};
}

export function buildMiniature(overrides) {
    return {id: 'miniature-stormcaller', name: 'Stormcaller', characterIds: ['stormcaller'], ...overrides};
}

export function buildBoxSet(overrides) {
    return {id: 'box-hc-01', name: 'Skywatch Patrol', sku: 'HC-01', miniatureIds: [], cardIds: [], imagePath: null, ...overrides};
}

export function buildRulesDoc(overrides) {
    return {id: 'attacks', title: 'Attacks', kind: 'rules', bodyMarkdown: '## Cover', order: 1, imagePath: null, ...overrides};
}

function buildRosterFormat(overrides) {
    return {
        id: 'event',
        name: 'Event',
        maxCharacterCount: 10,
        maxTacticCount: 10,
        secureCrisisCount: 5,
        extractCrisisCount: 5,
        enforcesTacticAffiliation: false,
        maxRestrictedCount: 2,
        restrictedCardIds: [],
        bannedCardIds: [],
        ...overrides,
    };
}

/** Returns a catalog file in which every table but the given ones is empty. */
export function buildCatalogFile(tables) {
    return {
        schemaVersion: 1,
        affiliations: [],
        characters: [],
        cards: [],
        errata: [],
        glossaryTerms: [],
        miniatures: [],
        boxSets: [],
        rulesDocs: [],
        rosterFormats: [],
        ...tables,
    };
}

/** Returns a catalog file with rows in every table and a value in every optional field, in the order of an export. */
export function buildCompleteCatalogFile(tables) {
    return buildCatalogFile({
        affiliations: [buildAffiliation({leaderIds: ['stormcaller'], color: '#2563d9'})],
        characters: [buildCharacter({alterEgo: 'Zoé Marsh', affiliationIds: ['skywatch']})],
        cards: [
            buildCrisisCard(),
            buildStatCard({imagePath: 'cards/stormcaller.jpg', exportCode: '90010101'}),
            buildTacticCard({text: 'Spend 1 {power}.\n**Once** a game.', restrictionAffiliationIds: ['skywatch']}),
        ],
        errata: [buildErrata({text: 'Stamina 6', previousText: 'Stamina 5'})],
        glossaryTerms: [buildGlossaryTerm({aliases: ['Shocked', 'a "jolt", or two'], rulesLink: 'attacks#cover'})],
        miniatures: [buildMiniature()],
        boxSets: [buildBoxSet({miniatureIds: ['miniature-stormcaller'], cardIds: ['stat-stormcaller', 'tactic-air-cover'], imagePath: 'boxes/hc-01.jpg'})],
        rulesDocs: [buildRulesDoc({imagePath: 'rules/attacks.jpg'})],
        rosterFormats: [buildRosterFormat({restrictedCardIds: ['tactic-air-cover'], bannedCardIds: ['crisis-ion-storm']})],
        ...tables,
    });
}
