import {expect} from '@playwright/test';

export function getBoxSetCheckbox({page}, name) {
    return page.getByRole('checkbox', {name: `Own ${name}`, exact: true});
}

export function getQuantityStepper({page}, name) {
    return page.getByRole('group', {name: `quantity of ${name}`, exact: true});
}

/** `name` is "Box sets", "Miniatures" or "Cards". */
export async function openItemType({page}, name) {
    await page.getByRole('tablist', {name: 'Item type'}).getByRole('tab', {name}).click();
}

export function getCollectionSearchField({page}) {
    return page.getByRole('searchbox', {name: /^Search (box sets|miniatures|cards)$/});
}

export function searchCollection(device, queryText) {
    return getCollectionSearchField(device).fill(queryText);
}

/** Checks a box set of a signed-in player in the Collection tab. */
export async function markBoxSet(device, name) {
    await device.openTab('Collection');
    await searchCollection(device, name);
    await getBoxSetCheckbox(device, name).click();
    await expect(getBoxSetCheckbox(device, name)).toBeChecked();
    await device.getButton('Cancel').click();
}

export async function openCustomCards(device) {
    await device.openTab('Collection');
    await device.getButton(/^Custom cards/).click();
}

export function getCardNameField({page}) {
    return page.getByRole('textbox', {name: 'Name', exact: true});
}

/** Creates a signed-in player's custom card and leaves the list of custom cards open. */
export async function createCustomCard(device, name) {
    await openCustomCards(device);
    await device.getButton('New', {exact: true}).click();
    await getCardNameField(device).fill(name);
    await device.getButton('Save', {exact: true}).click();
    await expect(device.getButton(`${name} Custom`)).toBeVisible();
}
