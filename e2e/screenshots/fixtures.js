import {readFileSync} from 'node:fs';
import path from 'node:path';
import {test as baseTest} from '../support/fixtures';

export {expect} from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 400;

export const test = baseTest.extend({
    catalogFile: [process.env.CATALOG_FILE && JSON.parse(readFileSync(process.env.CATALOG_FILE, 'utf8')), {option: true}],

    /** `captureScreen(name)` writes screenshots/PROJECT/NAME-dark.png and NAME-light.png. */
    async captureScreen({page: defaultPage}, provide, {project}) {
        await provide(async (name, page = defaultPage) => {
            for (const colorScheme of ['dark', 'light']) {
                await page.emulateMedia({colorScheme});
                await page.waitForTimeout(ANIMATION_SETTLE_MS);
                await page.screenshot({path: path.join(OUTPUT_DIRECTORY, project.name, `${name}-${colorScheme}.png`)});
            }
        });
    },
});
