import {randomUUID} from 'node:crypto';
import {getRosterSearchTerms} from '../../src/sharing/searchTerms.js';
import {generateShareSlug} from '../../src/sharing/shareSlug.js';

const BATCH_SIZE = 2000;
const ROSTERS_PER_USER = 5;

const INSERT_BATCH = `
    with batch as (
        select * from jsonb_to_recordset($1) as row (owner_id uuid, id text, slug text, content jsonb, terms text[])
    ), new_users as (
        insert into users (id, email, display_name, created_at) select distinct owner_id, owner_id || '@example.com', 'Swift Comet 42', now() from batch
    ), new_rosters as (
        insert into rosters (owner_id, id, revision, content_revision, content, created_at, updated_at, visibility, share_slug)
        select owner_id, id, 1, 1, content, now(), now(), 'public', slug from batch
    )
    insert into roster_listings (owner_id, roster_id, search_terms) select owner_id, id, array_to_tsvector(terms) from batch`;

/** Inserts the rows that publishing `rosterCount` rosters through the API would. */
export async function insertPublishedRosters(testDatabase, generateRoster, rosterCount) {
    for (let insertedCount = 0; insertedCount < rosterCount; insertedCount += BATCH_SIZE) {
        const ownerIds = Array.from({length: BATCH_SIZE / ROSTERS_PER_USER}, () => randomUUID());
        const rows = Array.from({length: Math.min(BATCH_SIZE, rosterCount - insertedCount)}, (_value, index) => {
            const content = generateRoster();
            return {
                owner_id: ownerIds[index % ownerIds.length],
                id: randomUUID(),
                slug: generateShareSlug(),
                content,
                terms: getRosterSearchTerms(content, new Map()),
            };
        });
        await testDatabase.query(INSERT_BATCH, [JSON.stringify(rows)]);
    }
    await testDatabase.query('vacuum analyze users, rosters, roster_listings');
}
