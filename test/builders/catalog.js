import kebabCase from 'lodash/kebabCase';
import {indexCatalog} from 'core/catalog/indexCatalog';
import {applyCatalogUpdate, TABLE_NAMES} from 'core/catalog/snapshot';

/** Each builder derives the row's id from its name: `buildTacticCard({name: 'Air Cover'})` has the id `tactic-air-cover`. */

export const PUBLISHED_AT = '2026-01-01T00:00:00.000Z';

export function buildAffiliation({name = 'Skywatch', ...overrides} = {}) {
    return {id: kebabCase(name), name, leaderIds: [], color: null, updatedAt: PUBLISHED_AT, ...overrides};
}

/** Pairs with `buildStatCard` of the same name. */
export function buildCharacter({name = 'Stormcaller', id = kebabCase(name), ...overrides} = {}) {
    return {id, name, alterEgo: null, cardIds: [`stat-${id}`], affiliationIds: [], threat: 4, updatedAt: PUBLISHED_AT, ...overrides};
}

export function buildSide(overrides) {
    return {side: 'healthy', stamina: 6, speed: 'medium', size: 2, physicalDefense: 3, energyDefense: 4, mysticDefense: 3, keywords: [], ...overrides};
}

export function buildAbility(overrides) {
    return {name: 'Tailwind', type: 'active', text: '', ...overrides};
}

function buildCard(fields) {
    return {characterId: null, threat: null, text: '', imagePath: null, restrictionAffiliationIds: [], exportCode: null, updatedAt: PUBLISHED_AT, ...fields};
}

export function buildStatCard({name = 'Stormcaller', characterId = kebabCase(name), sides = [buildSide()], abilities = [], ...overrides} = {}) {
    return buildCard({id: `stat-${characterId}`, kind: 'stat', name, characterId, threat: 4, stats: {sides, abilities}, ...overrides});
}

export function buildTacticCard({name = 'Air Cover', ...overrides} = {}) {
    return buildCard({id: `tactic-${kebabCase(name)}`, kind: 'tactic', name, stats: {timing: 'active', abilities: []}, ...overrides});
}

export function buildCrisisCard({name = 'Ion Storm Hits the Grid', ...overrides} = {}) {
    return buildCard({id: `crisis-${kebabCase(name)}`, kind: 'crisis_secure', name, threat: 18, stats: {setup: '', scoring: ''}, ...overrides});
}

export function buildErrata({cardId = 'stat-stormcaller', date = '2026-03-03', ...overrides} = {}) {
    return {id: `${cardId}-${date}`, cardId, date, summary: 'Stamina raised', text: '', previousText: null, version: 1, updatedAt: PUBLISHED_AT, ...overrides};
}

export function buildGlossaryTerm({term = 'Shock', ...overrides} = {}) {
    return {id: `term-${kebabCase(term)}`, term, body: '', aliases: [], rulesLink: null, updatedAt: PUBLISHED_AT, ...overrides};
}

export function buildMiniature({name = 'Stormcaller', ...overrides} = {}) {
    return {id: `miniature-${kebabCase(name)}`, name, characterIds: [kebabCase(name)], updatedAt: PUBLISHED_AT, ...overrides};
}

export function buildBoxSet({name = 'Core Set', ...overrides} = {}) {
    return {id: `box-${kebabCase(name)}`, name, sku: 'HC-01', miniatureIds: [], cardIds: [], imagePath: null, updatedAt: PUBLISHED_AT, ...overrides};
}

export function buildRulesDoc({title = 'Attacks', ...overrides} = {}) {
    return {id: kebabCase(title), title, kind: 'rules', bodyMarkdown: '', order: 1, imagePath: null, updatedAt: PUBLISHED_AT, ...overrides};
}

export function buildRosterFormat({name = 'Event', ...overrides} = {}) {
    return {
        id: kebabCase(name),
        name,
        maxCharacterCount: 10,
        maxTacticCount: 10,
        secureCrisisCount: 5,
        extractCrisisCount: 5,
        enforcesTacticAffiliation: false,
        maxRestrictedCount: 2,
        restrictedCardIds: [],
        bannedCardIds: [],
        updatedAt: PUBLISHED_AT,
        ...overrides,
    };
}

/** Builds a `GET /catalog` response. */
export function buildCatalogUpdate({version = 1, ...overrides} = {}) {
    const emptyTables = Object.fromEntries(TABLE_NAMES.map((table) => [table, []]));
    return {version, versionToken: `token-${version}`, publishedAt: PUBLISHED_AT, isReplacement: true, ...emptyTables, deletedRows: [], ...overrides};
}

/** Builds the indexed catalog of `tables`. */
export function buildCatalog(tables) {
    return indexCatalog(applyCatalogUpdate(null, buildCatalogUpdate(tables)));
}
