import {openSearchResult} from '../../support/cards';
import {test} from '../fixtures';

async function fetchNameWithMostAbilities(server) {
    const {rows} = await server.query(`SELECT name FROM cards WHERE kind = 'stat' ORDER BY jsonb_array_length(stats -> 'abilities') DESC, name LIMIT 1`);
    return rows[0].name;
}

test('a copy of the character with the most abilities', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await openSearchResult(page, await fetchNameWithMostAbilities(server));
    await device.getButton('Use as a starting point').click();
    await captureScreen('custom-any-editor');

    await page.getByRole('heading', {name: 'Abilities'}).evaluate((heading) => heading.scrollIntoView());
    await captureScreen('custom-any-abilities');
    await device.getButton('Add an affiliation').click();
    await captureScreen('custom-any-affiliations');
});
