import {expect} from '@playwright/test';
import {searchCatalog} from './catalog';
import {waitUntilTouchable} from './doubleTapBlocker';

export function getHeading(page, name) {
    return page.getByRole('heading', {name, exact: true});
}

export function getGlossarySheet(page) {
    return page.getByRole('dialog', {name: 'Glossary'});
}

/** Opens the top result of a Catalog search for `name`. The list recycles its rows, so their DOM order is not their order on screen. */
export async function openSearchResult(page, name) {
    const results = page.getByTestId('search-result').filter({hasText: name, visible: true});
    await searchCatalog(page, name);
    await results.first().waitFor();
    const rowTops = await results.evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
    await results.nth(rowTops.indexOf(Math.min(...rowTops))).click();
    await expect(getHeading(page, name).first()).toBeVisible();
}

/** Drags by `offset` through the center of the screen. */
export async function dragAcrossScreen(page, {x = 0, y = 0}) {
    const {width, height} = page.viewportSize();
    await waitUntilTouchable(page);
    await page.mouse.move((width - x) / 2, (height - y) / 2);
    await page.mouse.down();
    await page.mouse.move((width + x) / 2, (height + y) / 2, {steps: 12});
    await page.mouse.up();
}

/** Runs `statement` as an editor would, after the device's first sync, and triggers the next sync. */
export async function publishCatalogEdit(device, server, statement) {
    await expect(device.page.getByTestId('catalog-entry').first()).toBeVisible();
    await server.query(statement);
    await device.returnToForeground();
}

export const INSERT_STORMCALLER_ERRATA = `
    INSERT INTO errata (id, card_id, date, summary, previous_text, text)
    VALUES ('arc-lash-range', 'stat-stormcaller', '2027-01-01', 'Arc Lash reaches further',
            'Gain 1 {power} on a {hit}.', 'Gain 2 {power} on a {wild} if the target is within {range} 3.')`;

export const INSERT_CHARACTER_WITHOUT_CARDS = `
    INSERT INTO characters (id, name, alter_ego, card_ids, affiliation_ids, threat)
    VALUES ('night-porter', 'Night Porter', 'Odile Fenn', '{}', '{skywatch}', 3);
    INSERT INTO miniatures (id, name, character_ids) VALUES ('miniature-night-porter', 'Night Porter', '{night-porter}')`;
