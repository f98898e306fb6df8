import {closeFilterSheet, getSearchField, openSegment, searchCatalog, toggleFilters} from '../../support/catalog';
import {test} from '../fixtures';

const LONGEST_AFFILIATION_SQL = 'SELECT name FROM affiliations ORDER BY length(name) DESC';

/** Each statement orders search queries so that the first is the likeliest to overflow a result row. */
const SQL_BY_SEARCH_NAME = {
    character: 'SELECT name FROM characters ORDER BY length(name) DESC',
    crisis: "SELECT name FROM cards WHERE kind IN ('crisis_secure', 'crisis_extract') ORDER BY length(name) DESC",
    'box-set': 'SELECT name FROM box_sets ORDER BY length(name) DESC',
    affiliation: LONGEST_AFFILIATION_SQL,
    'most-affiliations': 'SELECT name FROM characters ORDER BY cardinality(affiliation_ids) DESC',
    ability: "SELECT abilities.name FROM cards, jsonb_to_recordset(stats -> 'abilities') AS abilities(name text) ORDER BY length(abilities.name) DESC",
    errata: "SELECT name || ' errata' AS name FROM errata JOIN cards ON cards.id = card_id GROUP BY cards.id ORDER BY count(*) DESC",
    initials: "SELECT regexp_replace(name, '(\\w)\\w* ?', '\\1', 'g') AS name FROM cards WHERE name ~ '^[\\w ]+$' ORDER BY length(name) DESC",
    threat: "SELECT 'threat ' || threat AS name FROM characters GROUP BY threat ORDER BY count(*) DESC",
    leaders: "SELECT name || ' leaders' AS name FROM affiliations ORDER BY cardinality(leader_ids) DESC",
};

async function fetchFirstName(server, sql) {
    const {rows} = await server.query(`${sql}, name LIMIT 1`);
    return rows[0].name;
}

test('segments and layouts', async ({device, page, captureScreen}) => {
    await device.launch();
    for (const segment of ['Box Sets', 'Miniatures', 'Crises', 'Tactics', 'Characters']) {
        await openSegment(page, segment);
        await captureScreen(`catalog-any-${segment.toLowerCase().replace(' ', '-')}`);
    }

    await device.getButton('Show as grid').click();
    await device.getButton(/^Sort/).click();
    await page.getByRole('checkbox', {name: 'Group by affiliation'}).click();
    await captureScreen('catalog-any-grid-groups');
    await openSegment(page, 'Crises');
    await captureScreen('catalog-any-grid-crises');
});

test('filters', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await device.getButton('Affiliation', {exact: true}).click();
    await page.getByRole('checkbox', {name: await fetchFirstName(server, LONGEST_AFFILIATION_SQL), exact: true}).click();
    await captureScreen('catalog-any-filters-affiliation');
    await closeFilterSheet(page);

    await toggleFilters(page, ['Leaders only']);
    await captureScreen('catalog-any-filters');
    await closeFilterSheet(page);
    await captureScreen('catalog-any-filters-active');
});

test('search', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await getSearchField(page).click();
    await captureScreen('catalog-any-search-start');

    for (const [searchName, sql] of Object.entries(SQL_BY_SEARCH_NAME)) {
        await searchCatalog(page, await fetchFirstName(server, sql));
        await captureScreen(`catalog-any-search-${searchName}`);
    }
});
