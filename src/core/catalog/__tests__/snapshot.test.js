import {buildBoxSet, buildCatalogUpdate, buildStatCard, buildTacticCard, PUBLISHED_AT} from 'test/builders/catalog';
import {applyCatalogUpdate} from '../snapshot';

const airCover = buildTacticCard({name: 'Air Cover'});
const downlink = buildTacticCard({name: 'Downlink'});
const deletedAirCover = {table: 'cards', id: airCover.id, row: airCover};
const snapshot = applyCatalogUpdate(null, buildCatalogUpdate({cards: [airCover, downlink], boxSets: [buildBoxSet()]}));

const buildDelta = (overrides) => buildCatalogUpdate({version: 2, isReplacement: false, ...overrides});

describe('applyCatalogUpdate', () => {
    it('replaces a changed row and keeps the others', () => {
        const changedCard = {...airCover, text: 'New wording'};

        expect(applyCatalogUpdate(snapshot, buildDelta({cards: [changedCard]})).cards).toEqual([changedCard, downlink]);
    });

    it('stores a downloaded table in name order', () => {
        expect(applyCatalogUpdate(null, buildCatalogUpdate({cards: [downlink, airCover]})).cards).toEqual([airCover, downlink]);
    });

    it('keeps name order when a row is renamed', () => {
        const renamedCard = {...airCover, name: 'Top Cover'};

        expect(applyCatalogUpdate(snapshot, buildDelta({cards: [renamedCard]})).cards).toEqual([downlink, renamedCard]);
    });

    it('keeps the identity of a table that did not change', () => {
        expect(applyCatalogUpdate(snapshot, buildDelta({cards: [airCover]})).boxSets).toBe(snapshot.boxSets);
    });

    it('moves a deleted row to deletedRows', () => {
        expect(applyCatalogUpdate(snapshot, buildDelta({deletedRows: [deletedAirCover]}))).toMatchObject({cards: [downlink], deletedRows: [deletedAirCover]});
    });

    it('removes a restored row from deletedRows', () => {
        const snapshotWithoutCard = applyCatalogUpdate(snapshot, buildDelta({deletedRows: [deletedAirCover]}));

        expect(applyCatalogUpdate(snapshotWithoutCard, buildDelta({cards: [airCover]})).deletedRows).toEqual([]);
    });

    it('drops the rows that a replacement lacks', () => {
        expect(applyCatalogUpdate(snapshot, buildCatalogUpdate({cards: [downlink]})).cards).toEqual([downlink]);
    });

    it('keeps the time of the first sync', () => {
        const laterCard = {...airCover, updatedAt: '2026-06-01T00:00:00.000Z'};

        expect(applyCatalogUpdate(snapshot, buildDelta({cards: [laterCard]})).firstSyncAt).toBe(PUBLISHED_AT);
    });

    it('degrades only the card whose stats are malformed', () => {
        const malformedCard = buildStatCard({stats: {sides: 'two'}});

        const {cards} = applyCatalogUpdate(snapshot, buildDelta({cards: [malformedCard]}));

        expect(cards).toEqual([airCover, downlink, {...malformedCard, stats: {sides: [], abilities: []}, hasMalformedStats: true}]);
    });
});
