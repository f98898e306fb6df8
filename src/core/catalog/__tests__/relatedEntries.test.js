import mapValues from 'lodash/mapValues';
import {buildAffiliation, buildBoxSet, buildCatalog, buildCharacter, buildMiniature, buildStatCard, buildTacticCard} from 'test/builders/catalog';
import {getAffiliationContents, getBoxSetContents, getCardBoxSets, getMiniatureBoxSets, getMiniatureCharacters} from '../relatedEntries';

const statCard = buildStatCard();
const secondForm = buildStatCard({id: 'stat-thunderhead', characterId: 'stormcaller'});
const tacticCard = buildTacticCard({restrictionAffiliationIds: ['skywatch']});
const miniature = buildMiniature({characterIds: ['stormcaller', 'dangling']});
const coreSet = buildBoxSet({cardIds: [statCard.id, secondForm.id, tacticCard.id, 'dangling'], miniatureIds: ['dangling']});
const catalog = buildCatalog({
    affiliations: [buildAffiliation({leaderIds: ['stormcaller']})],
    characters: [
        buildCharacter({cardIds: [statCard.id, secondForm.id]}),
        buildCharacter({name: 'Comet', affiliationIds: ['skywatch']}),
        buildCharacter({name: 'Loner'}),
    ],
    cards: [statCard, secondForm, tacticCard],
    miniatures: [miniature],
    boxSets: [buildBoxSet({name: 'Sculpt Pack', miniatureIds: [miniature.id]}), coreSet, buildBoxSet({name: 'Terrain Pack'})],
});

function getNames(entries) {
    return entries.map(({name}) => name);
}

describe('related entries', () => {
    it('finds the box sets with a card or a miniature of its character', () => {
        expect(getNames(getCardBoxSets(catalog, statCard))).toEqual(['Core Set', 'Sculpt Pack']);
    });

    it('finds no box set for a retired card', () => {
        expect(getCardBoxSets(catalog, buildTacticCard({id: 'dangling'}))).toEqual([]);
    });

    it('finds the box sets of a miniature', () => {
        expect(getNames(getMiniatureBoxSets(catalog, miniature))).toEqual(['Sculpt Pack']);
    });

    it('skips a dangling character id of a miniature', () => {
        expect(getNames(getMiniatureCharacters(catalog, miniature))).toEqual(['Stormcaller']);
    });

    it('lists the contents of a box set with each character once', () => {
        expect(mapValues(getBoxSetContents(catalog, coreSet), getNames)).toEqual({
            character: ['Stormcaller'],
            miniature: [],
            tactic: ['Air Cover'],
            crisis: [],
        });
    });

    it('splits an affiliation into leaders, members and tactics', () => {
        expect(mapValues(getAffiliationContents(catalog, 'skywatch'), getNames)).toEqual({
            leaders: ['Stormcaller'],
            members: ['Comet'],
            tactics: ['Air Cover'],
        });
    });
});
