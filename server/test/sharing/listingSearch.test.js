import range from 'lodash/range.js';
import {beforeAll, describe, expect, it} from 'vitest';
import {PAGE_SIZE} from '../../src/sharing/listingSearch.js';
import {createSharedRosterRepository} from '../../src/sharing/sharedRosterRepository.js';
import {insertPublishedRosters} from '../support/insertPublishedRosters.js';
import {createTestDatabase} from '../support/testDatabase.js';

/** More than the recent buckets hold. */
const LISTING_COUNT = 26_000;

/** The name of listing N holds each word whose predicate accepts N. Each step of the search fills the page for at least one word. */
const PREDICATES_BY_WORD = {
    frequent: (listingId) => listingId % 50 === 0,
    occasional: (listingId) => listingId % 400 === 0,
    rare: (listingId) => listingId % 1100 === 0,
    clustered: (listingId) => listingId > LISTING_COUNT - 5 || listingId < 100,
    single: (listingId) => listingId === 1,
    absent: () => false,
};

let repository;

beforeAll(async () => {
    let listingId = 0;
    function generateRoster() {
        listingId += 1;
        const words = Object.keys(PREDICATES_BY_WORD).filter((word) => PREDICATES_BY_WORD[word](listingId));
        return {name: words.join(' '), affiliationId: null, characterRefs: []};
    }
    const testDatabase = await createTestDatabase();
    await insertPublishedRosters(testDatabase, generateRoster, LISTING_COUNT);
    repository = createSharedRosterRepository(testDatabase.database);
    return testDatabase.drop;
});

describe.each([Number.MAX_SAFE_INTEGER, 22_000, 1])('searchListings below id %i', (beforeId) => {
    it.each(Object.entries(PREDICATES_BY_WORD))('returns the newest matches of the word "%s"', async (word, hasWord) => {
        const expectedIds = range(LISTING_COUNT, 0).filter((listingId) => listingId < beforeId && hasWord(listingId));

        const listings = await repository.searchListings({termGroups: [[word]], beforeId});

        expect(listings.map(({listingId}) => listingId)).toEqual(expectedIds.slice(0, PAGE_SIZE + 1));
    });
});
