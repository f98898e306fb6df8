import {test as baseTest, expect} from '@playwright/test';
import {startPreviewServer} from '../../dev/preview/startPreviewServer';
import {createDevice} from './createDevice';
import {BUNDLE_PATH} from './globalSetup';

export {expect};

/** Each test gets its own database, server and phone. A console error or warning on any phone fails the test. */
export const test = baseTest.extend({
    /** A catalog file object that replaces the sample game. */
    catalogFile: [undefined, {option: true}],
    fontScale: [1, {option: true}],
    safeAreaInsets: [{}, {option: true}],

    async server({catalogFile}, provide) {
        const {createTestDatabase} = await import('../../server/test/support/testDatabase.js');
        const {startDevServer} = await import('../../server/dev/startDevServer.js');
        const {databaseUrl, query, drop} = await createTestDatabase();
        const server = await startDevServer({databaseUrl, catalogFile, port: 0, logLevel: 'silent'});
        await provide({...server, databaseUrl, query});
        await server.stop();
        await drop();
    },

    async addDevice({browser, server, fontScale, safeAreaInsets}, provide) {
        const serveBundle = (_request, response) => response.sendFile(BUNDLE_PATH, {dotfiles: 'allow'});
        const preview = await startPreviewServer({port: 0, apiUrl: server.url, serveBundle});
        const devices = [];

        await provide(async () => {
            const context = await browser.newContext();
            const device = await createDevice(await context.newPage(), {previewUrl: preview.url, apiUrl: server.url, fontScale, safeAreaInsets});
            devices.push(device);
            return device;
        });

        await Promise.all(devices.map(({page}) => page.context().close()));
        preview.stop();
        expect(devices.flatMap(({consoleProblems}) => consoleProblems)).toEqual([]);
    },

    async device({addDevice}, provide) {
        await provide(await addDevice());
    },

    async page({device}, provide) {
        await provide(device.page);
    },
});
