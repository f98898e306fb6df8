import {scrollList} from '../../support/catalog';
import {markBoxSet, openItemType, searchCollection} from '../../support/collection';
import {importRoster} from '../../support/rosters';
import {signIn} from '../../support/signIn';
import {expect, test} from '../fixtures';
import {fetchLongestNames, fetchLongestRosterNames} from './fetchLongestNames';

/** Returns the `cardName` that the most box sets hold, and the three longest of their `boxSetNames`. */
async function fetchMostReprintedCard(server) {
    const {rows} = await server.query(`
        SELECT cards.name AS "cardName", (array_agg(box_sets.name ORDER BY length(box_sets.name) DESC))[1:3] AS "boxSetNames"
        FROM cards JOIN box_sets ON cards.id = ANY (box_sets.card_ids)
        GROUP BY cards.id ORDER BY count(*) DESC, length(cards.name) DESC, cards.name LIMIT 1`);
    return rows[0];
}

async function fetchLongestBoxSetName(server) {
    const {rows} = await server.query('SELECT name FROM box_sets ORDER BY length(name) DESC, name LIMIT 1');
    return rows[0].name;
}

test('a collection of overlapping box sets', async ({device, page, server, captureScreen}) => {
    const {cardName, boxSetNames} = await fetchMostReprintedCard(server);
    await device.launch();
    await signIn(device, server);
    for (const boxSetName of new Set([await fetchLongestBoxSetName(server), ...boxSetNames])) {
        await markBoxSet(device, boxSetName);
    }
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen('collection-any-box-sets');

    await device.getButton('Progress by affiliation').click();
    await captureScreen('collection-any-affiliations');
    await device.goBack();

    await searchCollection(device, '');
    await page.getByRole('radio', {name: /^Owned/}).click();
    await captureScreen('collection-any-owned-box-sets');
    await page.getByRole('radio', {name: /^All/}).click();
    await openItemType(device, 'Miniatures');
    await scrollList(page, 1400);
    await captureScreen('collection-any-miniatures');

    await openItemType(device, 'Cards');
    const [crisisName] = await fetchLongestNames(server, 'crisis_secure', 1);
    await searchCollection(device, crisisName.slice(0, 5));
    await captureScreen('collection-any-cards');
    await searchCollection(device, cardName);
    await device.getButton(`Increase quantity of ${cardName}`, {exact: true}).click();
    await captureScreen('collection-any-reprinted-card');
    await device.getButton(/1 extra/).click();
    await captureScreen('collection-any-owned-control');
    await device.goBack();

    await importRoster(device, 'Longest names', await fetchLongestRosterNames(server));
    await page.getByRole('heading', {name: 'Your collection'}).evaluate((heading) => heading.scrollIntoView());
    await captureScreen('collection-any-missing-items');
});
