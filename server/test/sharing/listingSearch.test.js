import range from 'lodash/range.js';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {createSharedRosterRepository} from '../../src/sharing/sharedRosterRepository.js';
import {insertPublishedRosters} from '../support/insertPublishedRosters.js';
import {createTestDatabase} from '../support/testDatabase.js';

const LISTING_COUNT = 12000;
const PAGE_SIZE = 21;

/** The name of listing N holds each word whose predicate accepts N. */
const PREDICATES_BY_WORD = {
    frequent: (listingId) => listingId % 100 === 0,
    rare: (listingId) => listingId % 700 === 0,
    clustered: (listingId) => listingId > LISTING_COUNT - 5 || listingId < 100,
};

describe('searchListings', () => {
    let testDatabase;

    beforeAll(async () => {
        let listingId = 0;
        function generateRoster() {
            listingId += 1;
            const words = Object.keys(PREDICATES_BY_WORD).filter((word) => PREDICATES_BY_WORD[word](listingId));
            return {name: words.join(' '), affiliationId: null, characterRefs: []};
        }
        testDatabase = await createTestDatabase();
        await insertPublishedRosters(testDatabase, generateRoster, LISTING_COUNT);
    });

    afterAll(() => testDatabase.drop());

    it.each(Object.entries(PREDICATES_BY_WORD))('returns the newest matches of a %s word', async (word, hasWord) => {
        const repository = createSharedRosterRepository(testDatabase.database);

        const listings = await repository.searchListings({termGroups: [[word]], beforeId: LISTING_COUNT + 1, limit: PAGE_SIZE});

        expect(listings.map(({listingId}) => listingId)).toEqual(range(LISTING_COUNT, 0).filter(hasWord).slice(0, PAGE_SIZE));
    });
});
