import {
    addCards,
    CHARACTER_NAMES,
    chooseAffiliation,
    chooseRosterAction,
    EXTRACT_NAMES,
    getRosterCard,
    getRosterNameField,
    importRoster,
    openRosterMenu,
    pickCard,
    reviewRosterText,
    saveRoster,
    scrollToElement,
    SECURE_NAMES,
} from '../support/rosters';
import {closeSheet} from '../support/sharing';
import {completeSignIn, openSignIn, SAMPLE_EMAIL, signIn} from '../support/signIn';
import {addSignedInDevice} from '../support/sync';
import {expect, test} from './fixtures';

const TYPED_LIST = [
    'Friday list',
    '- Stormcaller 4',
    '- porchlight',
    '- Kestral',
    '- The Night Manager',
    '- rook',
    '- rook',
    'Air cover',
    'ion storm',
    'penguins',
];

test('building a roster', async ({device, page, captureScreen}) => {
    await device.launch();
    await device.openTab('Rosters');
    await expect(device.getText('No rosters yet')).toBeVisible();
    await captureScreen('rosters-empty');

    await device.getButton('New Roster').first().click();
    await captureScreen('rosters-editor-new');
    await device.getButton('Save').click();
    await captureScreen('rosters-editor-name-error');
    await getRosterNameField(device).fill('Sky patrol');
    await chooseAffiliation(device, 'Skywatch');

    await addCards(device, 'characters', ['Stormcaller', 'Captain Zenith', 'Élan']);
    await device.getButton('Add characters').click();
    await captureScreen('rosters-picker-characters');
    await page.getByRole('tab', {name: 'Tactics:'}).click();
    await pickCard(device, 'Air Cover');
    await pickCard(device, 'Call the Hunt');
    await page.getByRole('searchbox').fill('the');
    await captureScreen('rosters-picker-search');
    await page.getByRole('searchbox').fill('qwxz');
    await captureScreen('rosters-picker-no-matches');
    await device.getButton('Done').click();
    await addCards(device, 'Secure crises', SECURE_NAMES);
    await scrollToElement(device.getButton('Add tactics'));
    await captureScreen('rosters-editor-crises');
    await scrollToElement(device.getText('Roster name'));
    await captureScreen('rosters-editor');

    await device.getButton('things to fix').click();
    await captureScreen('rosters-editor-problems');
    await device.getButton(/^Affiliation:/).click();
    await captureScreen('rosters-editor-affiliation');
    await closeSheet(device);
    await device.getButton(/^Format:/).click();
    await captureScreen('rosters-editor-format');
    await closeSheet(device);
    await openRosterMenu(device);
    await captureScreen('rosters-menu-invalid');
    await closeSheet(device);
    await device.goBack();
    await captureScreen('rosters-editor-unsaved');
});

test('saved rosters', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await device.openTab('Rosters');
    await getRosterCard(device, 'League night').click();
    await captureScreen('rosters-editor-valid');
    await chooseRosterAction(device, 'Export');
    await captureScreen('rosters-export-tabletop');
    await page.getByRole('tab', {name: 'Tournament'}).click();
    await captureScreen('rosters-export-tournament');
    await server.query(`update cards set export_code = null where id = 'stat-kestrel'`);
    await device.returnToForeground();
    await page.getByRole('tab', {name: 'Virtual tabletop'}).click();
    await expect(device.getText('Kestrel has no code')).toBeVisible();
    await captureScreen('rosters-export-notice');
    await closeSheet(device);
    await device.goBack();

    await server.query(`delete from cards where id = 'tactic-masked-ball'`);
    await device.returnToForeground();
    await expect(device.getText('Card retired')).toBeVisible();
    await captureScreen('rosters-list');
    await device.getButton('Actions for League night').click();
    await captureScreen('rosters-menu');
    await device.getButton('Delete').click();
    await captureScreen('rosters-delete');
    await device.getButton('Cancel').click();
    await getRosterCard(device, 'Midnight court').click();
    await captureScreen('rosters-editor-retired');
    await device.getButton('Add characters').click();
    await captureScreen('rosters-picker-custom-cards');
    await device
        .getButton(/^Open /)
        .first()
        .click();
    await device.getButton('Add to roster').click();
    await captureScreen('rosters-add-to-roster');
});

test('importing a roster', async ({device, page, captureScreen}) => {
    await device.launch();
    await reviewRosterText(device, TYPED_LIST.join('\n'));
    await captureScreen('rosters-import-review');
    await page.getByRole('radio', {name: 'Odessa'}).click();
    await device.getButton('The Night Manager').click();
    await captureScreen('rosters-import-search-empty');
    await page.getByRole('searchbox').fill('night');
    await captureScreen('rosters-import-search');
    await page.getByRole('searchbox').fill('curfew');
    await page.getByRole('dialog').getByRole('button', {name: 'Dr. Curfew'}).first().click();
    await scrollToElement(device.getText('Unknown names'));
    await captureScreen('rosters-import-close-matches');
    await device.goBack();
    await captureScreen('rosters-import-text');
    await page.getByRole('textbox').fill('See you at eight?');
    await device.getButton('Review').click();
    await captureScreen('rosters-import-no-cards');
    await device.getButton('Edit text').click();
    await device.getButton('Clear').click();
    await device.getButton('Review').click();
    await captureScreen('rosters-import-empty');
});

test('importing one of several rosters', async ({device, captureScreen}) => {
    const formatList = (name, characterNames) => [name, ...characterNames, ...SECURE_NAMES, ...EXTRACT_NAMES].join('\n');
    await device.launch();
    await reviewRosterText(
        device,
        `${formatList('Friday list', CHARACTER_NAMES)}\n\n${formatList('Sunday list', CHARACTER_NAMES.slice(4).concat('Contrail'))}`,
    );
    await expect(device.getText('Roster 1 of 2')).toBeVisible();
    await captureScreen('rosters-import-several');
});

test('a full roster', async ({device, page, captureScreen}) => {
    await device.launch();
    await importRoster(device, 'The longest night of the league season, second half (final)', CHARACTER_NAMES);
    await device.getButton('Add characters').click();
    await captureScreen('rosters-picker-full');
    await pickCard(device, 'Contrail');
    await captureScreen('rosters-picker-refusal');
    await device.getButton('Done').click();
    await device.getButton('Reorder Kestrel').hover();
    const {x, y} = await device.getButton('Reorder Kestrel').boundingBox();
    await page.mouse.down();
    await expect(device.getButton('Reorder Kestrel')).toHaveAttribute('aria-selected', 'true');
    await page.mouse.move(x + 22, y + 80, {steps: 10});
    await captureScreen('rosters-editor-drag');
    await page.mouse.up();
});

test('rosters without a connection', async ({device, page, server, captureScreen}) => {
    const pullUrl = `${server.url}/rosters?*`;
    const pendingRoutes = [];
    await device.launch();
    await page.route(pullUrl, (route) => pendingRoutes.push(route));
    await openSignIn(device);
    await completeSignIn(device, server, SAMPLE_EMAIL);
    await device.openTab('Rosters');
    await captureScreen('rosters-loading');

    await device.goOffline();
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await page.unroute(pullUrl);
    await expect(device.getText('Couldn’t load your rosters')).toBeVisible();
    await captureScreen('rosters-load-failed');

    await device.goOnline();
    await getRosterCard(device, 'Heavy metal').click();
    await device.goOffline();
    await getRosterNameField(device).fill('Heavier metal');
    await saveRoster(device);
    await device.goBack();
    await getRosterCard(device, 'League night').click();
    await chooseAffiliation(device, 'Wildkin');
    await captureScreen('rosters-editor-hidden');
    await device.goBack();
    await device.getButton('Keep as draft').click();
    await captureScreen('rosters-offline');
});

test('a roster that the server rejects', async ({device, page, server, captureScreen}) => {
    const refusal = {status: 422, json: {error: {code: 'record_limit_reached', message: ''}}};
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await page.route(`${server.url}/rosters`, (route) => route.fulfill(refusal));
    await importRoster(device, 'Sky patrol');
    await saveRoster(device);
    await expect(device.getText('Roster saved')).toBeHidden();
    await device.getText('Couldn’t sync this roster').scrollIntoViewIfNeeded();
    await captureScreen('rosters-editor-rejected');
});

test('a roster that another device deletes', async ({device, addDevice, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await device.openTab('Rosters');
    await getRosterCard(device, 'Heavy metal').click();

    const otherDevice = await addSignedInDevice(addDevice, server, SAMPLE_EMAIL);
    await otherDevice.openTab('Rosters');
    await otherDevice.getButton('Actions for Heavy metal').click();
    await otherDevice.getButton('Delete').click();
    await otherDevice.page.getByRole('dialog', {name: 'Delete “Heavy metal”?'}).getByRole('button', {name: 'Delete'}).click();
    await expect.poll(() => server.query('select id from rosters where deleted_at is not null')).toMatchObject({rowCount: 1});

    await device.returnToForeground();
    await expect(device.getText('Roster no longer available')).toBeVisible();
    await captureScreen('rosters-editor-unavailable');
});
