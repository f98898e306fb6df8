const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
    testDir: '.',
    // The captures in anyCatalog/ read their card names from the database. The others name cards and accounts of the sample game.
    testMatch: process.env.CATALOG_FILE ? 'anyCatalog/*.capture.js' : '*.capture.js',
    globalSetup: '../support/globalSetup.js',
    use: {deviceScaleFactor: 2, safeAreaInsets: {top: 47, bottom: 34}},
    projects: [
        {name: 'phone'},
        {name: 'narrow', use: {viewport: {width: 320, height: 640}, safeAreaInsets: {top: 20, bottom: 0}}},
        {name: 'large-text', use: {fontScale: 2}},
        {name: 'tablet', use: {viewport: {width: 820, height: 1180}, deviceScaleFactor: 1, hasTouch: true}},
    ],
});
