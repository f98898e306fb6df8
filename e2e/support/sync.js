import {expect} from '@playwright/test';
import {createRoster, getRosterCard, getRosterNameField, saveRoster} from './rosters';
import {signIn} from './signIn';

export const LOCAL_FOOTNOTE = 'Saved on this phone · will sync';
export const SYNCED_FOOTNOTE = 'Private · edited';

export async function addSignedInDevice(addDevice, server, email) {
    const device = await addDevice();
    await device.launch();
    await signIn(device, server, email);
    return device;
}

export async function createSavedRoster(device, name) {
    await createRoster(device, name);
    await saveAndCloseRoster(device, name);
}

export async function renameRoster(device, name, newName) {
    await device.openTab('Rosters');
    await getRosterCard(device, name).click();
    await getRosterNameField(device).fill(newName);
    await saveAndCloseRoster(device, newName);
}

async function saveAndCloseRoster(device, name) {
    await saveRoster(device);
    await device.goBack();
    await expect(getRosterCard(device, name)).toBeVisible();
}
