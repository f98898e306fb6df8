/** `npm run dev`: starts the API, Metro and the page of the browser preview. Its arguments go to the API. */
const {concurrently} = require('concurrently');
const {startPreviewServer} = require('./preview/startPreviewServer');

const {PORT: apiPort = '3000', METRO_PORT: metroPort = '8081', PREVIEW_PORT: previewPort = '8080'} = process.env;

/** Resolves when `command` prints `text`. */
function waitForOutput(command, text) {
    return new Promise((resolve) => command.stdout.subscribe((output) => output.includes(text) && resolve()));
}

async function startDevelopment() {
    const preview = await startPreviewServer({
        port: previewPort,
        apiUrl: `http://localhost:${apiPort}`,
        serveBundle: (_request, response) => response.redirect(`http://localhost:${metroPort}/dev/index.bundle?platform=web`),
    });
    const {commands, result} = concurrently(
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

    const [apiCommand, metroCommand] = commands;
    await Promise.all([waitForOutput(apiCommand, 'API:'), waitForOutput(metroCommand, 'Dev server ready')]);
    console.log(`\nPreview: ${preview.url} (the first load builds the app, which takes about a minute)\n`);
}

startDevelopment().catch((error) => {
    console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Stop the process that listens on it, or set PREVIEW_PORT.` : error);
    process.exit(1);
});
