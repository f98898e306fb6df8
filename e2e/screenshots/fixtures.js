import {readFileSync} from 'node:fs';
import path from 'node:path';
import {findAccessibilityProblems} from '../support/findAccessibilityProblems';
import {test as baseTest, expect} from '../support/fixtures';
import {installToastTimers, runWithToastPaused} from './toastTimers';

export {expect};

const {CATALOG_FILE} = process.env;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots', CATALOG_FILE ? path.parse(CATALOG_FILE).name : '');

/** Runs in the page. Resolves when animations and image loads have stopped changing it. A skeleton never stops, so it gets a short timeout. */
async function waitUntilSettled() {
    const IDLE_FRAME_COUNT = 15;
    const deadline = Date.now() + (document.querySelector('[role="progressbar"]') ? 800 : 3000);
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => {
        idleFrameCount = 0;
    });

    observer.observe(document.body, {attributes: true, childList: true, subtree: true});
    while (idleFrameCount++ < IDLE_FRAME_COUNT && Date.now() < deadline) {
        await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
}

export const test = baseTest.extend({
    catalogFile: [CATALOG_FILE && JSON.parse(readFileSync(CATALOG_FILE, 'utf8')), {option: true}],

    async device({device}, provide) {
        await device.page.addInitScript(installToastTimers);
        await provide(device);
    },

    /** `captureScreen(name)` writes screenshots/PROJECT/NAME-dark.png and NAME-light.png, and checks the screen's controls. */
    async captureScreen({page}, provide, {project}) {
        await provide(async (name) => {
            await runWithToastPaused(page, async () => {
                for (const colorScheme of ['dark', 'light']) {
                    await page.emulateMedia({colorScheme});
                    await page.evaluate(waitUntilSettled);
                    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, project.name, `${name}-${colorScheme}.png`)});
                }
            });
            expect.soft(await page.evaluate(findAccessibilityProblems), name).toEqual([]);
        });
    },
});
