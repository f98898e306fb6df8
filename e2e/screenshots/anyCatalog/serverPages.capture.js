import {expect, test} from '../fixtures';

const SLUG = '0123456789';
const ROSTER_NAME = 'Intercontinental championship qualifier, second day, table 4';

/** Inserts a shared roster of the longest names. Its tactics have the most affiliation restrictions, and so the longest warnings. */
async function insertSharedRoster(server) {
    const fetchIds = async (source, order, limit) =>
        (await server.query(`SELECT id FROM ${source} ORDER BY ${order} DESC, id LIMIT ${limit}`)).rows.map(({id}) => id);
    const fetchCrisisIds = (kind) => fetchIds(`cards WHERE kind = '${kind}'`, 'length(name)', 3);
    const [affiliationId] = await fetchIds('affiliations', 'length(name)', 1);
    const characterIds = await Promise.all(
        ['length(name)', "length(coalesce(alter_ego, ''))", 'cardinality(affiliation_ids)'].map((order) => fetchIds('characters', order, 3)),
    );
    const content = {
        name: ROSTER_NAME,
        affiliationId,
        formatId: null,
        characterRefs: [...new Set(characterIds.flat())].map((id) => ({id, custom: false})),
        tacticCardIds: await fetchIds("cards WHERE kind = 'tactic'", '(cardinality(restriction_affiliation_ids), length(name))', 10),
        crisisCardIds: [...(await fetchCrisisIds('crisis_secure')), ...(await fetchCrisisIds('crisis_extract'))],
        catalogVersion: 1,
    };
    await server.query(
        `WITH owner AS (INSERT INTO users (email, display_name, created_at) VALUES ('owner@example.com', 'The Thursday Night Dice League', now()) RETURNING id)
         INSERT INTO rosters (owner_id, id, revision, content_revision, content, created_at, updated_at, visibility, share_slug)
         SELECT id, gen_random_uuid(), 1, 1, $1, now(), now(), 'link', $2 FROM owner`,
        [content, SLUG],
    );
}

test('the share page of a roster of the longest names', async ({page, server, captureScreen}) => {
    await insertSharedRoster(server);
    await page.goto(`${server.url}/r/${SLUG}`);
    await expect(page.getByRole('heading', {name: ROSTER_NAME})).toBeVisible();
    await captureScreen('page-any-roster');

    for (const [section, heading] of Object.entries({characters: 'Characters', tactics: 'Tactics', crises: 'Secure crises'})) {
        await page.getByRole('heading', {level: 2, name: heading}).evaluate((element) => element.scrollIntoView());
        await captureScreen(`page-any-${section}`);
    }
});
