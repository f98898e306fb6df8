import {scrollList} from '../../support/catalog';
import {chooseRosterAction, getRosterCard, importRoster} from '../../support/rosters';
import {confirmVisibility, getCandidate, openPublished, scrollToSquadSummary} from '../../support/sharing';
import {signIn} from '../../support/signIn';
import {expect, test} from '../fixtures';
import {fetchLongestNames} from './fetchLongestNames';

const LONGEST_ROSTER_NAME = 'The longest names that the winter league has ever seen, v2.0';

/** Returns the longest character and crisis names. Tactics are left out, because a restricted one would make the roster invalid. */
async function fetchValidRosterNames(server) {
    const nameLists = await Promise.all([
        fetchLongestNames(server, 'stat', 10),
        fetchLongestNames(server, 'crisis_secure', 3),
        fetchLongestNames(server, 'crisis_extract', 3),
    ]);
    return nameLists.flat();
}

/** Returns the export codes of the ten characters that are hardest to tell apart: those that share a name, then an alter ego. */
async function fetchSimilarCharacterCodes(server) {
    const {rows} = await server.query(`
        SELECT cards.export_code AS code FROM characters JOIN cards ON cards.id = characters.card_ids[1]
        WHERE cards.export_code IS NOT NULL
        ORDER BY count(*) OVER (PARTITION BY characters.name) DESC, count(alter_ego) OVER (PARTITION BY alter_ego) DESC, alter_ego, characters.name
        LIMIT 10`);
    return rows.map(({code}) => code);
}

test('a published roster of the longest names', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server);
    await importRoster(device, LONGEST_ROSTER_NAME, await fetchValidRosterNames(server));
    await chooseRosterAction(device, 'Publish');
    await confirmVisibility(device, 'Publish');
    await device.goBack();
    await openPublished(device);
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen('published-any-list');

    await getRosterCard(device, LONGEST_ROSTER_NAME).click();
    await expect(device.getButton('Copy to my rosters')).toBeVisible();
    await captureScreen('viewer-any-roster');
    await scrollList(page, 1200);
    await captureScreen('viewer-any-roster-scrolled');

    await page.getByRole('tab', {name: 'Plan a squad'}).click();
    await getCandidate(device).first().click();
    await scrollToSquadSummary(device);
    await captureScreen('squad-any-longest-names');
    await page.getByRole('heading', {name: 'Affiliation', exact: true}).evaluate((heading) => heading.scrollIntoView({block: 'center'}));
    await captureScreen('squad-any-affiliations');
});

test('a squad of similar characters', async ({device, server, captureScreen}) => {
    await device.launch();
    await importRoster(device, 'Similar characters', await fetchSimilarCharacterCodes(server));
    await chooseRosterAction(device, 'Plan a squad');
    for (const candidateIndex of [0, 1, 4, 5]) {
        await getCandidate(device).nth(candidateIndex).click();
    }
    await scrollToSquadSummary(device);
    await captureScreen('squad-any-similar-names');
});
