/** Stops `npm run dev` and `npm test` with one message when the server's packages or PostgreSQL are missing. */
const {existsSync} = require('node:fs');
const path = require('node:path');

if (!existsSync(path.join(__dirname, '../server/node_modules'))) {
    console.error("The server's packages are not installed. Run `npm ci --prefix server`.");
    process.exit(1);
}

if (!process.argv.includes('--in-memory')) {
    import('../server/test/support/globalSetup.js').then(({default: checkDatabaseServer}) => checkDatabaseServer());
}
