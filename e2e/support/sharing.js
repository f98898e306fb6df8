import {expect} from '@playwright/test';

/** Longer than the app's DOUBLE_TAP_TIMEOUT_MS, during which a new backdrop ignores taps. */
const BACKDROP_PRESS_DURATION_MS = 350;

/** Chooses an action in the menu of a roster's card in My Rosters. */
export async function chooseListAction(device, rosterName, actionName) {
    await device.openTab('Rosters');
    await device.getButton(`Actions for ${rosterName}`).click();
    const menu = device.page.getByRole('dialog', {name: 'Roster actions'});
    await menu.getByRole('button', {name: new RegExp(`^${actionName}`)}).click();
}

/** Returns the link that the open share sheet shows. */
export function readShareUrl(device) {
    return device.getText(/\/r\/\w{10}$/).textContent();
}

export async function closeSheet({page}) {
    await page.getByRole('dialog').click({position: {x: 10, y: 10}, delay: BACKDROP_PRESS_DURATION_MS});
    await expect(page.getByRole('dialog')).toBeHidden();
}

/** Confirms the dialog of "Publish", "Unpublish" or "Stop sharing", and waits for the server's answer. */
export async function confirmVisibility({page}, actionName) {
    const dialog = page.getByRole('dialog', {name: new RegExp(`^${actionName} “`)});
    await dialog.getByRole('button', {name: actionName}).click();
    await expect(dialog).toBeHidden();
}

/** Delivers `url` to the running app. */
export function receiveLink({page}, url) {
    return page.evaluate((detail) => window.dispatchEvent(new CustomEvent('incominglink', {detail})), url);
}

export async function openPublished(device) {
    await device.openTab('Rosters');
    await device.page.getByRole('tab', {name: 'Published'}).click();
}

export function searchPublished({page}, queryText) {
    return page.getByRole('searchbox', {name: 'Search published rosters'}).fill(queryText);
}

/** Returns the link of a published roster of the sample accounts. */
export async function fetchPublishedUrl(server, rosterName) {
    const response = await fetch(`${server.url}/rosters/public?${new URLSearchParams({q: rosterName})}`);
    const {rosters} = await response.json();
    return `${server.url}/r/${rosters[0].slug}`;
}

/** Without `characterName` it matches every tile of the squad planner. */
export function getCandidate({page}, characterName) {
    return page.getByRole('group', {name: 'Characters'}).getByRole('checkbox', {name: characterName});
}

/** Scrolls the threat limits to just below the collapsed header, which leaves the summary and the tiles in view. */
export function scrollToSquadSummary({page}) {
    return page.getByRole('radiogroup', {name: 'Threat limit'}).evaluate((element) => {
        element.style.scrollMarginTop = '110px';
        element.scrollIntoView();
    });
}

export async function pickSquad(device, threatLimit, characterNames) {
    await device.page.getByRole('radio', {name: `Threat limit ${threatLimit}`}).click();
    for (const characterName of characterNames) {
        await getCandidate(device, characterName).click();
    }
}
