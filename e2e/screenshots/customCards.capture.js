import {getCardNameField, openCustomCards} from '../support/collection';
import {pauseRequests} from '../support/pauseRequests';
import {completeSignIn, openSignIn, SAMPLE_EMAIL} from '../support/signIn';
import {expect, test} from './fixtures';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('a new custom card', async ({device, page, captureScreen}) => {
    await device.launch();
    await openCustomCards(device);
    await captureScreen('custom-empty');

    await device.getButton('Make a card').click();
    await device.getButton('Save', {exact: true}).click();
    await captureScreen('custom-name-required');

    await getCardNameField(device).fill('W'.repeat(40));
    await device.getButton('Add an affiliation').click();
    await captureScreen('custom-affiliations');
    await page.getByRole('radio', {name: 'Wildkin'}).click();

    await device.getButton('Add ability').click();
    await page.getByRole('textbox', {name: 'Ability name'}).fill('M'.repeat(100));
    await page.getByRole('textbox', {name: 'Ability text'}).fill(`${'W'.repeat(80)} ${'Gain 1 {power}, then Push the target. '.repeat(25)}`);
    await scrollToTop(page.getByRole('heading', {name: 'Ability text'}));
    await captureScreen('custom-text-too-long');
    await scrollToTop(page.getByRole('group', {name: 'Preview'}));
    await captureScreen('custom-maximum-lengths');

    await device.getButton('Full preview').click();
    await captureScreen('custom-maximum-lengths-preview');
    await device.getButton('Back to editing').click();
    await device.goBack();
    await captureScreen('custom-leave');
    await device.getButton('Keep as draft').click();
    await captureScreen('custom-draft');
});

test('saved custom cards', async ({device, server, captureScreen}) => {
    await device.launch();
    const resumeRequests = await pauseRequests(device, '**/custom-cards?*');
    await openSignIn(device);
    await completeSignIn(device, server, SAMPLE_EMAIL);
    await openCustomCards(device);
    await captureScreen('custom-loading');
    server.setFaults({isFailing: true});
    resumeRequests();
    await expect(device.getText('Couldn’t load your custom cards')).toBeVisible();
    await captureScreen('custom-download-failed');

    server.setFaults({});
    await device.returnToForeground();
    await expect(device.getButton('Tin Jackal')).toBeVisible();
    await captureScreen('custom-list');

    await device.getButton('Tin Jackal').click();
    await device.getButton('Edit', {exact: true}).click();
    await captureScreen('custom-editor');
    await device.getButton('Add ability').scrollIntoViewIfNeeded();
    await captureScreen('custom-abilities');

    await device.getButton('Edit Scrap Bite').click();
    await scrollToTop(device.getButton('Edit Scrap Bite'));
    await captureScreen('custom-attack');
    await device.getButton('Edit Salvage').click();
    await device.getButton('Add ability').scrollIntoViewIfNeeded();
    await captureScreen('custom-ability-text');

    await device.getButton('Full preview').click();
    await captureScreen('custom-preview');
    await device.getButton('Back to editing').click();
    await device.getButton('Delete', {exact: true}).click();
    await captureScreen('custom-delete');
    await device.getButton('Cancel').click();

    await getCardNameField(device).fill('Rust Jackal');
    await device.goBack();
    await device.getButton('Keep as draft').click();
    await device.getButton('Edit', {exact: true}).click();
    await captureScreen('custom-unsaved-changes');
});
