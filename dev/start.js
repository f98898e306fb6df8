/** `npm run dev`: starts the API, Metro and the page of the browser preview. Its arguments go to the API. */
const {setTimeout: delay} = require('node:timers/promises');
const {concurrently} = require('concurrently');
const {startPreviewServer} = require('./preview/startPreviewServer');

const {PORT: apiPort = '3000', METRO_PORT: metroPort = '8081', PREVIEW_PORT: previewPort = '8080'} = process.env;

const POLL_INTERVAL_MS = 500;

async function waitUntilListening(url) {
    while (!(await fetch(url).catch(() => null))) {
        await delay(POLL_INTERVAL_MS, undefined, {ref: false});
    }
}

async function startDevelopment() {
    const preview = await startPreviewServer({
        port: previewPort,
        apiUrl: `http://localhost:${apiPort}`,
        serveBundle: (_request, response) => response.redirect(`http://localhost:${metroPort}/dev/index.bundle?platform=web`),
    });
    const {result} = concurrently(
        [
            {name: 'api', command: ['node server/dev/index.js', ...process.argv.slice(2)].join(' '), env: {PORT: apiPort}},
            {name: 'metro', command: `react-native start --port ${metroPort} --no-interactive`},
        ],
        {killOthersOn: ['success', 'failure'], prefixColors: ['auto']},
    );
    result
        .catch(() => {
            process.exitCode = 1;
        })
        .finally(preview.stop);

    await waitUntilListening(`http://127.0.0.1:${apiPort}/health`);
    await waitUntilListening(`http://127.0.0.1:${metroPort}/status`);
    console.log(`\nPreview: ${preview.url} (the first load builds the app, which takes about a minute)\n`);
}

startDevelopment().catch((error) => {
    console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Stop the process that listens on it, or set PREVIEW_PORT.` : error);
    process.exit(1);
});
