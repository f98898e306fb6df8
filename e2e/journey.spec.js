import {openSearchResult} from './support/cards';
import {expect, test} from './support/fixtures';
import {addCards, chooseRosterAction, createRoster} from './support/rosters';
import {readShareUrl} from './support/sharing';
import {completeSignIn, enterEmailedCode, getCodeField, getSignInScreen, NEW_EMAIL, submitEmail} from './support/signIn';

/** A guest looks a card up, drafts a roster and asks for its link, which opens sign-in. */
async function draftAndShareRoster(device) {
    await openSearchResult(device.page, 'Stormcaller');
    await device.goBack();
    await createRoster(device, 'Sky patrol');
    await addCards(device, 'characters', ['Stormcaller']);
    await chooseRosterAction(device, 'Share link');
}

async function expectWorkingLink(device, guestDevice) {
    await guestDevice.openLink(await readShareUrl(device));
    await expect(guestDevice.page.getByRole('heading', {name: 'Sky patrol'})).toBeVisible();
    await expect(guestDevice.getButton('Stormcaller')).toBeVisible();
}

test.describe('from first launch to a shared roster', () => {
    test('with every response delayed', async ({device, server, addDevice}) => {
        server.setFaults({delayMs: 1500});

        await device.launch();
        await draftAndShareRoster(device);
        await completeSignIn(device, server, NEW_EMAIL);

        await expectWorkingLink(device, await addDevice());
    });

    test('with every step failing once', async ({device, server, addDevice}) => {
        async function failAndRetry(runStep, expectedMessage) {
            server.setFaults({isFailing: true});
            await runStep();
            await expect(device.getText(expectedMessage)).toBeVisible();
            server.setFaults({});
            await device.getButton('Retry').click();
        }

        await failAndRetry(() => device.launch(), 'Connect once to download the catalog');
        await draftAndShareRoster(device);
        await failAndRetry(() => submitEmail(device, NEW_EMAIL), 'The server is having trouble');
        await expect(getCodeField(device)).toBeVisible();
        await failAndRetry(() => enterEmailedCode(device, server, NEW_EMAIL), 'The server is having trouble');
        await expect(device.getButton('Skip for now')).toBeVisible();
        await failAndRetry(() => device.getButton('Skip for now').click(), 'Couldn’t create the link');

        await expectWorkingLink(device, await addDevice());
    });

    test('with the first session refused', async ({device, server, addDevice}) => {
        server.setFaults({isUnauthorized: true});
        await device.launch();
        await draftAndShareRoster(device);
        await submitEmail(device, NEW_EMAIL);
        await enterEmailedCode(device, server, NEW_EMAIL);
        await device.getButton('Skip for now').click();
        await expect(getSignInScreen(device)).toContainText('Sign in again');

        server.setFaults({});
        await device.getButton('Send code').click();
        await enterEmailedCode(device, server, NEW_EMAIL);

        await expectWorkingLink(device, await addDevice());
    });
});
