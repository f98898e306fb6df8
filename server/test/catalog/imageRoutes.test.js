import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {describe, expect, it, onTestFinished} from 'vitest';
import {startTestServer} from '../support/testServer.js';
import {createTemporaryDirectory} from './support/runScript.js';

async function requestImage(imagePath, config) {
    const server = await startTestServer({config});
    onTestFinished(server.stop);
    return server.guest.get(`/images/${imagePath}`);
}

async function createImageDirectory() {
    const imageDirectory = path.join(await createTemporaryDirectory({'private.txt': 'outside the image directory'}), 'images');
    await mkdir(path.join(imageDirectory, 'cards'), {recursive: true});
    await writeFile(path.join(imageDirectory, 'cards', 'air cover.jpg'), 'image bytes');
    return imageDirectory;
}

describe('GET /images with a directory', () => {
    it('serves a file in a subdirectory', async () => {
        const {body} = await requestImage('cards/air%20cover.jpg', {imageDirectory: await createImageDirectory()});

        expect(body.toString()).toBe('image bytes');
    });

    it('sets the image headers', async () => {
        const {headers} = await requestImage('cards/air%20cover.jpg', {imageDirectory: await createImageDirectory()});

        expect(headers).toMatchObject({'content-type': 'image/jpeg', 'cache-control': 'public, max-age=86400', 'cross-origin-resource-policy': 'cross-origin'});
    });

    it.each(['missing.jpg', 'cards', '..%2Fprivate.txt'])('answers 404 for %s', async (imagePath) => {
        expect(await requestImage(imagePath, {imageDirectory: await createImageDirectory()})).toMatchObject({status: 404, body: {error: {code: 'not_found'}}});
    });
});

describe('GET /images with a base URL', () => {
    it.each(['https://images.example.com/game', 'https://images.example.com/game/'])('redirects to the file under %s', async (imageBaseUrl) => {
        expect(await requestImage('cards/air%20cover.jpg', {imageBaseUrl})).toMatchObject({
            status: 302,
            headers: {location: 'https://images.example.com/game/cards/air%20cover.jpg'},
        });
    });

    it('answers 404 for a path that leaves the base URL', async () => {
        expect((await requestImage('..%2Fprivate.txt', {imageBaseUrl: 'https://images.example.com/game'})).status).toBe(404);
    });
});
