import {buildCrisisCard, buildStatCards, buildTacticCard, listStatCardSources} from './buildCards.js';
import {readSampleSources} from './readSampleSources.js';
import {getImagePath, getMiniatureId, getStatCardId} from './sampleIds.js';

function buildCharacter(character) {
    const {id, name, alterEgo, threat, affiliationIds} = character;
    return {id, name, alterEgo, threat, affiliationIds, cardIds: listStatCardSources(character).map(getStatCardId)};
}

function buildStandardMiniatures(character, characters) {
    const isNameShared = characters.some(({id, name}) => name === character.name && id !== character.id);

    return listStatCardSources(character).map((source) => ({
        id: getMiniatureId(source),
        name: isNameShared ? `${source.name} (${character.alterEgo})` : source.name,
        characterIds: [character.id],
    }));
}

function getCharacter(characters, characterId) {
    const character = characters.find(({id}) => id === characterId);
    if (!character) {
        throw new Error(`characterIds in boxSets.yaml must name a character, received "${characterId}"`);
    }
    return character;
}

function buildBoxSet({id, name, sku, characterIds = [], miniatureIds = [], cardIds}, characters) {
    const statCardSources = characterIds.flatMap((characterId) => listStatCardSources(getCharacter(characters, characterId)));

    return {
        id,
        name,
        sku,
        miniatureIds: [...statCardSources.map(getMiniatureId), ...miniatureIds],
        cardIds: [...statCardSources.map(getStatCardId), ...cardIds],
        imagePath: getImagePath(id),
    };
}

function buildRulesDoc({id, title, kind, order, bodyMarkdown, emblem}) {
    return {id, title, kind, order, bodyMarkdown, imagePath: emblem ? getImagePath(id) : null};
}

/** Returns Halcyon City as a catalog file object. Each call reads the files again, so callers may mutate the result. */
export function loadSampleCatalog() {
    const {affiliations, characters, tactics, crises, errata, glossaryTerms, miniatures, boxSets, rulesDocs, rosterFormats} = readSampleSources();

    return {
        schemaVersion: 1,
        affiliations: affiliations.map(({id, name, leaderIds, color}) => ({id, name, leaderIds, color})),
        characters: characters.map(buildCharacter),
        cards: [...characters.flatMap(buildStatCards), ...tactics.map(buildTacticCard), ...crises.map(buildCrisisCard)],
        errata,
        glossaryTerms: glossaryTerms.map((term) => ({aliases: [], ...term})),
        miniatures: [...characters.flatMap((character) => buildStandardMiniatures(character, characters)), ...miniatures],
        boxSets: boxSets.map((boxSet) => buildBoxSet(boxSet, characters)),
        rulesDocs: rulesDocs.map(buildRulesDoc),
        rosterFormats,
    };
}
