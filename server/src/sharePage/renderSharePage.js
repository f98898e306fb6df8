import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {buildRosterView} from './buildRosterView.js';

const templates = new Eta({views: fileURLToPath(new URL('templates', import.meta.url)), cache: true});

/** `origin` is this server's public origin. Link previews need absolute URLs. */
export function renderRosterPage(sharedRoster, catalog, origin) {
    return templates.render('roster', {...buildRosterView(sharedRoster, catalog), origin});
}

export function renderNotFoundPage() {
    return templates.render('message', {
        title: 'Roster no longer available',
        description: 'Its owner deleted it or stopped sharing it. Ask them for a new link.',
    });
}

export function renderOutagePage() {
    return templates.render('message', {
        title: 'Couldn’t load this roster',
        description: 'Rollcall is having trouble right now. Reload this page in a minute.',
    });
}
