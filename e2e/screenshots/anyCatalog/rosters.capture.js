import {chooseAffiliation, chooseRosterAction, importRoster, openRosterMenu, reviewRosterText, scrollToElement} from '../../support/rosters';
import {closeSheet} from '../../support/sharing';
import {test} from '../fixtures';
import {fetchLongestNames} from './fetchLongestNames';

const LONGEST_ROSTER_NAME = 'The longest night of the league season, second half (final)';

async function fetchNames(server, sql) {
    return (await server.query(sql)).rows.map(({name}) => name);
}

/** Returns the longest character and crisis names that make a valid Classic roster. */
async function fetchValidRosterNames(server) {
    return [
        ...(await fetchNames(server, 'SELECT name FROM characters GROUP BY name HAVING count(*) = 1 ORDER BY length(name) DESC, name LIMIT 10')),
        ...(await fetchLongestNames(server, 'crisis_secure', 3)),
        ...(await fetchLongestNames(server, 'crisis_extract', 3)),
    ];
}

test('importing an untitled list with ambiguous and misspelled names', async ({device, page, server, captureScreen}) => {
    const [sharedName] = await fetchNames(server, 'SELECT name FROM characters GROUP BY name ORDER BY count(*) DESC, length(name) DESC LIMIT 1');
    const [firstName, ...otherNames] = await fetchValidRosterNames(server);
    await device.launch();
    await reviewRosterText(device, [firstName, sharedName, 'Qwxz', ...otherNames.map((name) => name.slice(1))].join('\n'));
    await captureScreen('rosters-any-import');
    await scrollToElement(device.getText('Unknown names'));
    await captureScreen('rosters-any-import-close-matches');
    await device.getButton('Qwxz').click();
    await page.getByRole('searchbox').fill(sharedName);
    await captureScreen('rosters-any-import-search');
});

test('a roster of the longest names', async ({device, page, server, captureScreen}) => {
    const [affiliationName] = await fetchNames(server, 'SELECT name FROM affiliations ORDER BY length(name) DESC LIMIT 1');
    const [tacticName] = await fetchNames(server, 'SELECT name FROM cards ORDER BY cardinality(restriction_affiliation_ids) DESC, length(name) DESC LIMIT 1');
    await device.launch();
    await importRoster(device, LONGEST_ROSTER_NAME, await fetchValidRosterNames(server));
    await chooseAffiliation(device, affiliationName);
    await chooseRosterAction(device, 'Export');
    await page.getByRole('tab', {name: 'Tournament'}).click();
    await captureScreen('rosters-any-export');
    await closeSheet(device);

    await device.getButton(/^Characters:/).click();
    await captureScreen('rosters-any-picker-characters');
    await page.getByRole('tab', {name: 'Secure crises:'}).click();
    await captureScreen('rosters-any-picker-crises');
    await page.getByRole('tab', {name: 'Tactics:'}).click();
    await page.getByRole('searchbox').fill(tacticName);
    await page.getByRole('checkbox').first().click();
    await device.getButton('Done').click();

    await device.getButton(/to fix before export/).click();
    await captureScreen('rosters-any-editor');
    await scrollToElement(device.getButton('Add characters'));
    await captureScreen('rosters-any-editor-crises');
    await openRosterMenu(device);
    await captureScreen('rosters-any-menu');
    await closeSheet(device);
    await device.goBack();
    await device.getButton('Keep as draft').click();
    await captureScreen('rosters-any-list');
});
