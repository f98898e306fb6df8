import {searchCatalog} from './support/catalog';
import {expect, test} from './support/fixtures';
import {
    addCards,
    CHARACTER_NAMES,
    chooseAffiliation,
    chooseRosterAction,
    createRoster,
    EXTRACT_NAMES,
    getPickerRow,
    getRosterCard,
    getRosterNameField,
    importRoster,
    openRosterMenu,
    pickCard,
    reviewRosterText,
    saveRoster,
    SECURE_NAMES,
} from './support/rosters';
import {completeSignIn, signIn} from './support/signIn';

function listCharacterNames({page}) {
    return page.getByRole('button', {name: /^Reorder /}).evaluateAll((handles) => handles.map((handle) => handle.ariaLabel.replace('Reorder ', '')));
}

test('acceptance check 1: a fresh install has no rosters and lists characters', async ({device}) => {
    await device.launch();

    await device.openTab('Rosters');
    await expect(device.getText('No rosters yet')).toBeVisible();

    await device.openTab('Catalog');
    await expect(device.page.getByTestId('catalog-entry').first()).toBeVisible();
});

test('acceptance check 4: an 11th character is refused', async ({device, page}) => {
    await device.launch();
    await importRoster(device, 'Full house', CHARACTER_NAMES);

    await device.getButton('Add characters').click();
    await pickCard(device, 'Contrail');

    await expect(device.getText('A roster holds up to 10 characters')).toBeVisible();
    await expect(page.getByRole('tab', {name: 'Characters: 10 of 10'})).toBeVisible();
});

test('acceptance check 5: a tactic of another affiliation disables Export with a reason', async ({device}) => {
    await device.launch();
    await importRoster(device, 'League night');

    await addCards(device, 'tactics', ['Call the Hunt']);

    await expect(device.getText('Requires affiliation Wildkin')).toBeVisible();
    const menu = await openRosterMenu(device);
    await expect(menu.getByRole('button', {name: /^Export.*Requires affiliation Wildkin/})).toBeDisabled();
});

test('acceptance check 6: a valid roster exports its cards in order', async ({device, page}) => {
    await device.launch();
    await createRoster(device, 'Sky patrol');
    await chooseAffiliation(device, 'Skywatch');
    await addCards(device, 'Extract crises', EXTRACT_NAMES);
    await addCards(device, 'Secure crises', SECURE_NAMES);
    await addCards(device, 'tactics', ['Air Cover']);
    await addCards(device, 'characters', ['Stormcaller', 'Élan']);

    await chooseRosterAction(device, 'Export');
    await page.getByRole('tab', {name: 'Virtual tabletop'}).click();
    await device.getButton('Copy', {exact: true}).click();

    const previewText = await page.getByRole('group', {name: 'Export preview'}).textContent();
    expect(previewText.replace(/ \[\d{8}\]/g, '').split('\n')).toEqual(['Sky patrol', 'Stormcaller', 'Élan', 'Air Cover', ...SECURE_NAMES, ...EXTRACT_NAMES]);
    await expect.poll(device.readClipboard).toBe(previewText);
});

test('the toast that confirms Copy appears above the export sheet', async ({device, page}) => {
    await device.launch();
    await importRoster(device, 'Sky patrol');
    await chooseRosterAction(device, 'Export');

    await device.getButton('Copy', {exact: true}).click();

    const toastBox = await page
        .getByRole('alert')
        .filter({hasText: /copied/i})
        .boundingBox();
    const titleBox = await page.getByRole('heading', {name: 'Export Sky patrol'}).boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan(titleBox.y);
});

test("a guest's draft survives an offline restart", async ({device}) => {
    await device.launch();
    await createRoster(device, 'Sky patrol');
    await addCards(device, 'characters', ['Stormcaller']);

    await device.goOffline();
    await device.launch();
    await device.openTab('Rosters');

    await expect(getRosterCard(device, 'Sky patrol')).toContainText(/1\scharacter.*Draft/);
});

test("a guest's Save from the prompt completes after sign-in", async ({device, server}) => {
    await device.launch();
    await createRoster(device, 'Sky patrol');

    await device.goBack();
    await device.getButton('Save').click();
    await completeSignIn(device, server);

    await expect(getRosterCard(device, 'Sky patrol').getByRole('img', {name: 'Synced'})).toBeVisible();
});

test('discarding changes restores the saved roster', async ({device, server}) => {
    await device.launch();
    await signIn(device, server);
    await createRoster(device, 'Sky patrol');
    await saveRoster(device);
    await getRosterNameField(device).fill('Renamed');

    await device.goBack();
    await device.getButton('Discard changes').click();

    await expect(getRosterCard(device, 'Sky patrol')).toContainText('Private');
});

test('leaving a blank roster leaves no draft', async ({device}) => {
    await device.launch();
    await createRoster(device, '');

    await device.goBack();

    await expect(device.getText('No rosters yet')).toBeVisible();
});

test('dragging a handle reorders the characters', async ({device, page}) => {
    await device.launch();
    await importRoster(device, 'Sky patrol', ['Stormcaller', 'Kestrel', 'Élan']);
    await device.getButton('Reorder Stormcaller').hover();
    const target = await device.getButton('Reorder Élan').boundingBox();

    await page.mouse.down();
    await expect(device.getButton('Reorder Stormcaller')).toHaveAttribute('aria-selected', 'true');
    await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.8, {steps: 24});
    await page.mouse.up();

    await expect.poll(() => listCharacterNames(device)).toEqual(['Kestrel', 'Élan', 'Stormcaller']);
});

test('opening a card from the picker keeps the selection', async ({device}) => {
    await device.launch();
    await createRoster(device, 'Sky patrol');
    await device.getButton('Add characters').click();
    await pickCard(device, 'Stormcaller');

    await device.getButton('Open Stormcaller').click();
    await expect(device.getText('In your rosters')).toBeVisible();
    await device.goBack();

    await expect(getPickerRow(device, 'Stormcaller')).toBeChecked();
});

test('Card Detail adds a card to a roster', async ({device, page}) => {
    await device.launch();
    await importRoster(device, 'Sky patrol', ['Stormcaller']);
    await device.goBack();
    await device.openTab('Catalog');
    await searchCatalog(page, 'Contrail');
    await page.getByTestId('search-result').first().click();

    await device.getButton('Add to roster').click();
    await device.getButton('Sky patrol').click();
    await device.getButton('Open', {exact: true}).click();

    await expect.poll(() => listCharacterNames(device)).toEqual(['Stormcaller', 'Contrail']);
});

test('new errata marks a roster and leads to the errata', async ({device, server}) => {
    await device.launch();
    await importRoster(device, 'Sky patrol', ['Stormcaller']);

    await server.query(`insert into errata (id, card_id, date, summary, text) values ('new', 'stat-stormcaller', now(), 'Gains a point of stamina', '')`);
    await device.returnToForeground();
    await device.getButton('Updated card: Stormcaller').click();

    await expect(device.getText('Gains a point of stamina').last()).toBeInViewport();
});

test('going back from the import review keeps the text', async ({device, page}) => {
    await device.launch();
    await reviewRosterText(device, 'Stormcaller\nporchlight');

    await device.goBack();

    await expect(page.getByRole('textbox')).toHaveValue('Stormcaller\nporchlight');
});

test('deleting a roster with unsaved changes closes the editor', async ({device, page}) => {
    await device.launch();
    await createRoster(device, 'Sky patrol');

    await chooseRosterAction(device, 'Delete');
    await page.getByRole('dialog', {name: 'Delete “Sky patrol”?'}).getByRole('button', {name: 'Delete'}).click();

    await expect(device.getText('No rosters yet')).toBeVisible();
});
