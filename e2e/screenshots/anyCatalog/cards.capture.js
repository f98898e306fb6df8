import {openSearchResult} from '../../support/cards';
import {scrollList} from '../../support/catalog';
import {test} from '../fixtures';
import {fetchLongestNames} from './fetchLongestNames';

const END_OF_PAGE = 99999;

/** Returns the uniquely named card of `kind` with the highest value of the SQL expression `measure`. A character's further forms are left out. */
async function fetchLargestCard(server, kind, measure) {
    const {rows} = await server.query(
        `SELECT cards.name FROM cards LEFT JOIN characters ON characters.card_ids[1] = cards.id
         WHERE kind = $1 AND (kind <> 'stat' OR characters.name = cards.name) AND cards.name IN (SELECT name FROM cards GROUP BY name HAVING count(*) = 1)
         ORDER BY ${measure} DESC, cards.name LIMIT 1`,
        [kind],
    );
    return rows[0];
}

function scrollToHeading(page, name) {
    return page.getByRole('heading', {name, exact: true}).evaluate((heading) => heading.scrollIntoView({block: 'center'}));
}

test.beforeEach(({device}) => device.launch());

test('the cards with the longest names', async ({device, page, server, captureScreen}) => {
    for (const kind of ['stat', 'tactic', 'crisis_secure']) {
        const [name] = await fetchLongestNames(server, kind, 1);
        await openSearchResult(page, name);
        await captureScreen(`cards-any-${kind}`);
        await device.goBack();
    }
    await openSearchResult(page, (await fetchLargestCard(server, 'tactic', 'length(text)')).name);
    await scrollList(page, 240);
    await captureScreen('cards-any-longest-text');
});

test('the characters with the most forms, abilities and errata', async ({device, page, server, captureScreen}) => {
    await openSearchResult(page, (await fetchLargestCard(server, 'stat', 'cardinality(card_ids)')).name);
    await captureScreen('cards-any-forms');
    await device.goBack();

    await openSearchResult(page, (await fetchLargestCard(server, 'stat', "(jsonb_array_length(stats->'sides'), jsonb_array_length(stats->'abilities'))")).name);
    await page.getByRole('tab', {name: 'Injured'}).click();
    await scrollToHeading(page, 'Attacks');
    await captureScreen('cards-any-abilities');
    await device.goBack();

    await openSearchResult(page, (await fetchLargestCard(server, 'stat', '(SELECT count(*) FROM errata WHERE card_id = cards.id)')).name);
    await scrollToHeading(page, 'Errata');
    await captureScreen('cards-any-errata');
    await scrollList(page, END_OF_PAGE);
    await captureScreen('cards-any-relations');
});

test('the character with the most affiliations, its miniature and an affiliation', async ({device, page, server, captureScreen}) => {
    const {name} = await fetchLargestCard(server, 'stat', 'cardinality(affiliation_ids)');
    const {rows: affiliations} = await server.query(
        `SELECT affiliations.name FROM affiliations JOIN characters ON affiliations.id = ANY (affiliation_ids)
         WHERE characters.name = $1 ORDER BY length(affiliations.name) DESC`,
        [name],
    );

    await openSearchResult(page, name);
    await captureScreen('cards-any-affiliations');
    await page.getByRole('group', {name: 'Miniatures'}).getByRole('button').first().click();
    await captureScreen('cards-any-miniature');
    await device.getButton(affiliations[0].name, {exact: true}).click();
    await captureScreen('cards-any-affiliation');
});

test('the largest box set and What changed', async ({device, page, server, captureScreen}) => {
    const {rows: boxSets} = await server.query('SELECT name FROM box_sets ORDER BY cardinality(card_ids) DESC, name');

    await device.getButton('What changed').click();
    await captureScreen('cards-any-what-changed');
    await device.goBack();
    await openSearchResult(page, boxSets[0].name);
    await captureScreen('cards-any-box-set');
});

test('the longest definition that cards mention', async ({device, page, server, captureScreen}) => {
    const {rows: terms} = await server.query(
        "SELECT term FROM glossary_terms WHERE EXISTS (SELECT FROM cards WHERE text LIKE '% ' || term || ' %') ORDER BY length(body) DESC, term",
    );

    await device.openTab('Rules');
    await device.getButton('Glossary', {exact: true}).click();
    await page.getByRole('searchbox').fill(terms[0].term);
    await device.getButton(terms[0].term).first().click();
    await captureScreen('cards-any-glossary');
    await device.getButton(/cards? mentions?/).click();
    await captureScreen('cards-any-term-mentions');
});
