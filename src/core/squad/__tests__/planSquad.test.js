import {indexCustomEntries} from 'core/customCard/customEntries';
import {resolveRoster} from 'core/roster/resolveRoster';
import {buildAffiliation, buildCatalog, buildCharacter, buildRosterFormat, buildStatCard, buildTacticCard} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {buildCharacterRefs, buildRosterContent} from 'test/builders/roster';
import {planSquad} from '../planSquad';

const CHARACTERS = [
    {name: 'Stormcaller', threat: 4, affiliationIds: ['skywatch']},
    {name: 'Kestrel', threat: 3, affiliationIds: ['wildkin', 'skywatch']},
    {name: 'Captain Zenith', threat: 5, alterEgo: 'Ruth Vance'},
    {name: 'Nadir', threat: 2, alterEgo: 'Ruth Vance'},
].map(buildCharacter);
const TACTICS = [{name: 'Air Cover', restrictionAffiliationIds: ['skywatch']}, {name: 'Duct Tape'}].map(buildTacticCard);
const CUSTOM_CARD = buildCustomCard({threat: 6, affiliationIds: ['skywatch']});
const CATALOG = buildCatalog({
    affiliations: [buildAffiliation({leaderIds: ['stormcaller']}), buildAffiliation({name: 'Wildkin'})],
    characters: CHARACTERS,
    cards: [...CHARACTERS.map(({name}) => buildStatCard({name})), ...TACTICS],
    rosterFormats: [buildRosterFormat({bannedCardIds: ['tactic-duct-tape']})],
});

const getNames = (rows) => rows.map(({name}) => name);

function buildSquad(memberNames, {threatLimit = 17, content} = {}) {
    const characterRefs = buildCharacterRefs(CHARACTERS.map(({id}) => id));
    const rosterContent = buildRosterContent({characterRefs, tacticCardIds: TACTICS.map(({id}) => id), ...content});
    const customEntriesById = indexCustomEntries([CUSTOM_CARD], CATALOG);
    const entryKeys = [...CATALOG.entries, ...customEntriesById.values()].filter(({name}) => memberNames.includes(name)).map(({key}) => key);
    return planSquad(resolveRoster(rosterContent, CATALOG, customEntriesById), {entryKeys, threatLimit}, CATALOG);
}

describe('planSquad', () => {
    it('sums the threat of its members', () => {
        expect(buildSquad(['Stormcaller', 'Kestrel'])).toMatchObject({usedThreat: 7, remainingThreat: 10});
    });

    it('keeps its members when they exceed the limit', () => {
        expect(buildSquad(['Stormcaller', 'Kestrel'], {threatLimit: 5})).toMatchObject({usedThreat: 7, remainingThreat: -2});
    });

    it('compares each other character with the remaining threat', () => {
        const {candidates} = buildSquad(['Stormcaller'], {threatLimit: 7});

        expect(candidates.map(({status}) => status)).toEqual(['selected', 'fillsExactly', 'overLimit', 'fits']);
    });

    it('does not suggest an exact fit that shares a member’s alter ego', () => {
        expect(buildSquad(['Captain Zenith'], {threatLimit: 7}).candidates.at(-1).status).toBe('sameAlterEgo');
    });

    it('reports two members with one alter ego', () => {
        expect(getNames(buildSquad(['Kestrel', 'Captain Zenith', 'Nadir']).alterEgoConflict)).toEqual(['Captain Zenith', 'Nadir']);
    });

    it('reports no conflict between members without an alter ego', () => {
        expect(buildSquad(['Stormcaller', 'Kestrel']).alterEgoConflict).toBeNull();
    });

    it('has the affiliation of more than half of its members', () => {
        const {affiliations} = buildSquad(['Stormcaller', 'Kestrel', 'Nadir']);

        expect(affiliations).toMatchObject([{affiliation: {id: 'skywatch'}, memberCount: 2, leaders: [{name: 'Stormcaller'}]}]);
    });

    it('lacks the affiliation of exactly half of its members', () => {
        expect(buildSquad(['Stormcaller', 'Nadir']).affiliations).toEqual([]);
    });

    it('lists the roster’s affiliation first', () => {
        expect(buildSquad(['Kestrel']).affiliations.map(({affiliation}) => affiliation.id)).toEqual(['skywatch', 'wildkin']);
    });

    it('can use a tactic of its affiliation', () => {
        expect(getNames(buildSquad(['Stormcaller']).usableTactics)).toEqual(['Air Cover', 'Duct Tape']);
    });

    it('cannot use a tactic of an affiliation that only the roster has', () => {
        expect(getNames(buildSquad(['Nadir']).unusableTactics)).toEqual(['Air Cover']);
    });

    it('cannot use a banned tactic', () => {
        expect(getNames(buildSquad(['Stormcaller'], {content: {formatId: 'event'}}).usableTactics)).toEqual(['Air Cover']);
    });

    it('counts the threat and affiliation of a custom card', () => {
        const squad = buildSquad(['Tin Jackal'], {content: {characterRefs: [{id: CUSTOM_CARD.id, custom: true}]}});

        expect(squad).toMatchObject({usedThreat: 6, affiliations: [{affiliation: {id: 'skywatch'}}]});
    });

    it('ignores a selected character that has left the roster', () => {
        expect(buildSquad(['Stormcaller', 'Kestrel'], {content: {characterRefs: buildCharacterRefs(['kestrel'])}}).usedThreat).toBe(3);
    });

    it('offers neither an unknown character nor a duplicate', () => {
        expect(buildSquad([], {content: {characterRefs: buildCharacterRefs(['kestrel', 'unknown', 'kestrel'])}}).candidates).toHaveLength(1);
    });
});
