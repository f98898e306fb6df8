const {once} = require('node:events');
const {readdirSync} = require('node:fs');
const path = require('node:path');
const express = require('express');

const FONTS_DIRECTORY = path.join(__dirname, '../../assets/fonts');

function createFontFaceRules() {
    return readdirSync(FONTS_DIRECTORY)
        .filter((fileName) => fileName.endsWith('.ttf'))
        .map((fileName) => `@font-face {font-family: '${path.parse(fileName).name}'; src: url('/preview/fonts/${fileName}');}`)
        .join('\n');
}

/** Serves the preview's page on loopback, at every path so that share links open it too. `serveBundle` is the Express handler of the app's code. */
async function startPreviewServer({port, apiUrl, serveBundle}) {
    const server = express()
        .get('/preview/bundle.js', serveBundle)
        .get('/preview/config.js', (_request, response) => response.type('js').send(`window.previewApiUrl = ${JSON.stringify(apiUrl)};`))
        .get('/preview/fonts.css', (_request, response) => response.type('css').send(createFontFaceRules()))
        .use('/preview/fonts', express.static(FONTS_DIRECTORY))
        .use((_request, response) => response.sendFile('index.html', {root: __dirname}))
        .listen(port, '127.0.0.1');
    await once(server, 'listening');

    return {
        url: `http://localhost:${server.address().port}`,
        stop() {
            server.close();
            server.closeAllConnections();
        },
    };
}

module.exports = {startPreviewServer};
