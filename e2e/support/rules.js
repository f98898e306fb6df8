import {expect} from '@playwright/test';

export async function launchRulesTab(device) {
    await device.launch();
    await device.openTab('Rules');
    await expect(device.page.getByRole('searchbox', {name: 'Search rules'})).toBeVisible();
}

export async function jumpToHeading(device, name) {
    await device.getButton('Contents').click();
    await device.page.getByRole('dialog').getByRole('button', {name}).last().click();
}

/** Returns the distance in points from the bottom of the reader's find field to the top of `locator`. */
export async function getDistanceFromTop(page, locator) {
    // One of two concurrent calls never resolves if both trigger the device's locator handler.
    const fieldBox = await page.getByRole('searchbox', {name: 'Find in page'}).boundingBox();
    const box = await locator.boundingBox();
    return Math.round(box.y - fieldBox.y - fieldBox.height);
}

/** A heading that was jumped to has only its own padding and section label above it. */
export async function expectHeadingAtTop(page, name) {
    const heading = page.getByRole('heading', {name, exact: true});
    await expect(heading).toBeInViewport({ratio: 1});
    await expect.poll(() => getDistanceFromTop(page, heading)).toBeLessThan(44);
}
