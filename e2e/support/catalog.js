import {expect} from '@playwright/test';
import {waitUntilTouchable} from './doubleTapBlocker';

export function getSearchField(page) {
    return page.getByRole('searchbox', {name: 'Search cards, abilities and rules'});
}

export async function searchCatalog(page, queryText) {
    await getSearchField(page).fill(queryText);
}

export async function openSegment(page, name) {
    await page.getByRole('tablist', {name: 'Catalog sections'}).getByRole('tab', {name}).click();
}

/** Opens the filter sheet, toggles the options with these accessible names, and leaves the sheet open. */
export async function toggleFilters(page, names) {
    await page.getByRole('button', {name: /^Filters/}).click();
    for (const name of names) {
        await page.getByRole('dialog').getByRole('checkbox', {name, exact: true}).click();
    }
}

export async function closeFilterSheet(page) {
    await page
        .getByRole('dialog')
        .getByRole('button', {name: /^Show \d/})
        .click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

export async function scrollList(page, distance) {
    const {width, height} = page.viewportSize();
    await waitUntilTouchable(page);
    await page.mouse.move(width / 2, height * 0.75);
    await page.mouse.wheel(0, distance);
}
