import {expect} from '@playwright/test';

/** Cards of the sample game. All of them together are a valid Classic roster of Skywatch. */
export const CHARACTER_NAMES = [
    'Stormcaller',
    'Captain Zenith',
    'Kestrel',
    'Élan',
    'K’Tharr the Exile',
    'R.O.O.K.',
    'Old Fang',
    'Ash-Walker',
    'Apogee',
    'Thornhart',
];
const TACTIC_NAMES = ['Air Cover', 'Duct Tape'];
export const SECURE_NAMES = ['Ion Storm Hits the Grid', 'The Levee Gives Way', 'Standoff on Tollgate Bridge'];
export const EXTRACT_NAMES = ['Vault Breach Downtown', 'Penguins Loose on the Metro', 'Meteorite in the Reservoir'];
const VALID_CARD_NAMES = [...CHARACTER_NAMES, ...TACTIC_NAMES, ...SECURE_NAMES, ...EXTRACT_NAMES];

export function getRosterNameField({page}) {
    return page.getByRole('textbox', {name: 'Roster name'});
}

/** Returns a roster's card in My Rosters. */
export function getRosterCard({page}, name) {
    return page.getByRole('button').filter({has: page.getByText(name, {exact: true})});
}

export function getPickerRow({page}, cardName) {
    return page
        .getByRole('checkbox')
        .filter({has: page.getByText(cardName, {exact: true})})
        .first();
}

/** Opens a new roster in the editor and names it. */
export async function createRoster(device, name) {
    await device.openTab('Rosters');
    await device.getButton('New Roster').first().click();
    await getRosterNameField(device).fill(name);
}

/** Imports `cardNames` and leaves the unsaved roster open in the editor. It is the fastest way to a valid roster. */
export async function importRoster(device, name, cardNames = VALID_CARD_NAMES) {
    await reviewRosterText(device, [name, ...cardNames].join('\n'));
    await device.getButton(/^Import \d+ cards?$/).click();
    await expect(getRosterNameField(device)).toHaveValue(name);
}

export async function reviewRosterText(device, text) {
    await device.openTab('Rosters');
    await device.getButton('Import a roster').first().click();
    await device.page.getByRole('textbox', {name: 'Roster code, link or list'}).fill(text);
    await device.getButton('Review').click();
}

/** Searches the open picker for a card and taps it. */
export async function pickCard(device, cardName) {
    await device.page.getByRole('searchbox').fill(cardName);
    await getPickerRow(device, cardName).click();
}

/** Adds cards to the open editor. `sectionName` is "characters", "tactics", "Secure crises" or "Extract crises". */
export async function addCards(device, sectionName, cardNames) {
    await device.getButton(`Add ${sectionName}`).click();
    for (const cardName of cardNames) {
        await pickCard(device, cardName);
    }
    await device.getButton('Done').click();
}

export async function chooseAffiliation(device, affiliationName) {
    await device.getButton(/^Affiliation:/).click();
    await device.page.getByRole('radio', {name: affiliationName}).click();
}

/** Saves the open editor of a signed-in player. */
export async function saveRoster(device) {
    await device.getButton('Save', {exact: true}).click();
    await expect(device.getText('Roster saved')).toBeVisible();
}

/** Opens the editor's menu and returns it. */
export async function openRosterMenu(device) {
    await device.getButton('Roster actions').click();
    return device.page.getByRole('dialog', {name: 'Roster actions'});
}

export async function chooseRosterAction(device, actionName) {
    const menu = await openRosterMenu(device);
    await menu.getByRole('button', {name: new RegExp(`^${actionName}`)}).click();
}

export function scrollToElement(locator) {
    return locator.evaluate((element) => element.scrollIntoView({block: 'start'}));
}
