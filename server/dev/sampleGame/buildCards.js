import {getImagePath, getStatCardId} from './sampleIds.js';

function buildAbility({attack, ...ability}) {
    return attack ? {...ability, ...attack, type: 'attack', range: String(attack.range)} : ability;
}

/** `injured` lists only the fields that differ from `healthy`, and is absent on a one-sided card. */
function buildSides({healthy, injured}) {
    const healthySide = {side: 'healthy', ...healthy};
    return injured ? [healthySide, {...healthySide, ...injured, side: 'injured'}] : [healthySide];
}

function buildCommonFields(id, {name, text, threat = null, exportCode = null}) {
    return {id, name, text, threat, exportCode, imagePath: getImagePath(id), characterId: null, restrictionAffiliationIds: []};
}

/** A character source describes its main card; `otherCards` holds its forms and companions. */
export function listStatCardSources(character) {
    return [character, ...(character.otherCards ?? [])];
}

export function buildStatCards(character) {
    return listStatCardSources(character).map((source) => ({
        ...buildCommonFields(getStatCardId(source), source),
        kind: 'stat',
        characterId: character.id,
        stats: {sides: buildSides(source), abilities: source.abilities.map(buildAbility)},
    }));
}

export function buildTacticCard({id, timing, abilities = [], affiliationIds = [], ...source}) {
    return {
        ...buildCommonFields(id, source),
        kind: 'tactic',
        restrictionAffiliationIds: affiliationIds,
        stats: {timing, abilities: abilities.map(buildAbility)},
    };
}

export function buildCrisisCard({id, kind, setup, scoring, ...source}) {
    return {...buildCommonFields(id, source), kind, stats: {setup, scoring}};
}
