import {getGlossarySheet, INSERT_CHARACTER_WITHOUT_CARDS, INSERT_STORMCALLER_ERRATA, openSearchResult, publishCatalogEdit} from '../support/cards';
import {scrollList} from '../support/catalog';
import {expect, test} from './fixtures';

test('card detail, the glossary sheet and related screens', async ({device, page, captureScreen}) => {
    await device.launch();
    await openSearchResult(page, 'Stormcaller');
    await captureScreen('cards-stat');

    await page.getByRole('link', {name: 'Shock'}).first().click();
    await captureScreen('cards-glossary');
    await getGlossarySheet(page).getByRole('link', {name: 'Condition'}).click();
    await captureScreen('cards-glossary-nested');
    await device.getButton(/cards mention/).click();
    await captureScreen('cards-term-mentions');
    await device.goBack();

    await scrollList(page, 9000);
    await captureScreen('cards-stat-end');
    await page.getByRole('group', {name: 'Miniatures'}).getByRole('button').first().click();
    await captureScreen('cards-miniature');
    await device.getButton('View full image').click();
    await captureScreen('cards-image');
    await device.getButton('Close').click();
    await device.getButton('Skywatch', {exact: true}).click();
    await captureScreen('cards-affiliation');
    await page.getByRole('checkbox', {name: 'Owned only'}).click();
    await captureScreen('cards-affiliation-none-owned');
    await device.goBack();
    await page.getByRole('group', {name: 'Comes in'}).getByRole('button').first().click();
    await captureScreen('cards-box-set');
});

test('card layouts', async ({device, page, captureScreen}) => {
    await device.launch();
    await openSearchResult(page, 'Kestrel');
    await page.getByRole('tab', {name: 'Injured'}).click();
    await captureScreen('cards-injured');

    const cardNamesByLayout = {
        forms: 'Linden',
        'one-sided': 'Temp-9',
        tactic: 'Manhole Lid',
        'restricted-tactic': 'Storm Front',
        banned: 'Rush Hour',
        crisis: 'Ion Storm Hits the Grid',
    };
    for (const [layout, cardName] of Object.entries(cardNamesByLayout)) {
        await device.goBack();
        await openSearchResult(page, cardName);
        await captureScreen(`cards-${layout}`);
    }
});

test('changed, malformed and retired cards', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await publishCatalogEdit(device, server, INSERT_STORMCALLER_ERRATA);
    await device.getButton('What changed').click();
    await expect(device.getText('New to you')).toBeVisible();
    await captureScreen('cards-what-changed');
    await device.getButton('Arc Lash reaches further').click();
    await captureScreen('cards-updated');
    await device.getButton('Updated since you last looked').click();
    await captureScreen('cards-errata');

    await scrollList(page, -9000);
    await server.query("DELETE FROM errata; DELETE FROM cards WHERE id = 'stat-stormcaller'");
    await device.returnToForeground();
    await expect(device.getText('Card retired')).toBeVisible();
    await captureScreen('cards-retired');
    await device.goBack();
    await captureScreen('cards-what-changed-empty');

    await device.goBack();
    await openSearchResult(page, 'Kestrel');
    await server.query("UPDATE cards SET stats = '{}' WHERE id = 'stat-kestrel'");
    await device.returnToForeground();
    await expect(device.getText('couldn’t be read')).toBeVisible();
    await captureScreen('cards-malformed');

    await page.getByRole('group', {name: 'Comes in'}).getByRole('button').first().click();
    await server.query('DELETE FROM box_sets');
    await device.returnToForeground();
    await expect(device.getText('Box set not found')).toBeVisible();
    await captureScreen('cards-not-found');
});

test('rows without content', async ({device, page, server, captureScreen}) => {
    await server.query(`${INSERT_CHARACTER_WITHOUT_CARDS}; INSERT INTO box_sets (id, name, sku) VALUES ('box-dice-pack', 'Dice Pack', 'HC-99')`);
    await device.launch();
    await openSearchResult(page, 'Night Porter');
    await captureScreen('cards-character-without-card');
    await page.getByRole('group', {name: 'Miniatures'}).getByRole('button').click();
    await captureScreen('cards-miniature-without-box');
    await device.goBack();
    await device.goBack();
    await openSearchResult(page, 'Dice Pack');
    await captureScreen('cards-box-set-empty');
});

test('What changed, offline', async ({device, page, captureScreen}) => {
    await device.launch();
    await device.getButton('What changed').click();
    await expect(device.getText('You’re all caught up')).toBeVisible();
    await device.goOffline();
    await captureScreen('cards-what-changed-offline');
    await page.getByRole('checkbox', {name: 'Owned only'}).click();
    await captureScreen('cards-what-changed-none-owned');
});
