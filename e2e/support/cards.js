import {expect} from '@playwright/test';
import {searchCatalog} from './catalog';

export function getHeading(page, name) {
    return page.getByRole('heading', {name, exact: true});
}

export function getGlossarySheet(page) {
    return page.getByRole('dialog', {name: 'Glossary'});
}

/** Opens the first result of a Catalog search for `name`. */
export async function openSearchResult(page, name) {
    await searchCatalog(page, name);
    await page.getByTestId('search-result').filter({hasText: name, visible: true}).first().click();
    await expect(getHeading(page, name).first()).toBeVisible();
}

/** Drags by `offset` through the center of the screen. */
export async function dragAcrossScreen(page, {x = 0, y = 0}) {
    const {width, height} = page.viewportSize();
    await page.mouse.move((width - x) / 2, (height - y) / 2);
    await page.mouse.down();
    await page.mouse.move((width + x) / 2, (height + y) / 2, {steps: 12});
    await page.mouse.up();
}

/** Adds errata to the card Stormcaller as an editor would, after the device's first sync, and triggers the next sync. */
export async function publishErrata(device, server) {
    await expect(device.page.getByTestId('catalog-entry').first()).toBeVisible();
    await server.query(
        `INSERT INTO errata (id, card_id, date, summary, previous_text, text)
         VALUES ('arc-lash-range', 'stat-stormcaller', '2027-01-01', 'Arc Lash reaches further', $1, $2)`,
        ['Gain 1 {power} on a {hit}.', 'Gain 2 {power} on a {wild} if the target is within {range} 3.'],
    );
    await device.returnToForeground();
}
