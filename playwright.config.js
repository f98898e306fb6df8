const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/findChromium');

module.exports = defineConfig({
    testDir: 'e2e',
    globalSetup: './e2e/support/globalSetup.js',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180000,
    expect: {timeout: 20000},
    use: {
        actionTimeout: 30000,
        launchOptions: {executablePath: findChromium()},
        permissions: ['clipboard-read', 'clipboard-write'],
        screenshot: 'only-on-failure',
        viewport: {width: 390, height: 844},
    },
});
