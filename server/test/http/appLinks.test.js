import {describe, expect, it} from 'vitest';
import {setUpTestServer} from '../support/testServer.js';

const IOS_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

describe('with both platforms configured', () => {
    const config = {iosAppId: 'ABCDE12345.com.rollcall.app', androidPackageName: 'com.rollcall.app', androidCertificateFingerprints: ['AA:BB']};
    const server = setUpTestServer({storageKind: 'memory', config});

    it('associates share links with the iOS app', async () => {
        expect((await server.guest.get(IOS_PATH)).body.applinks.details).toEqual([{appIDs: [config.iosAppId], components: [{'/': '/r/*'}]}]);
    });

    it('associates the host with the Android app', async () => {
        expect((await server.guest.get(ANDROID_PATH)).body).toMatchObject([{target: {package_name: 'com.rollcall.app', sha256_cert_fingerprints: ['AA:BB']}}]);
    });
});

describe('without configuration', () => {
    const server = setUpTestServer({storageKind: 'memory'});

    it.each([IOS_PATH, ANDROID_PATH])('answers 404 for %s', async (path) => {
        expect((await server.guest.get(path)).status).toBe(404);
    });
});
