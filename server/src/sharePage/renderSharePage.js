import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {buildRosterView} from './buildRosterView.js';

const templates = new Eta({views: fileURLToPath(new URL('templates', import.meta.url)), cache: true});

/** `origin` is this server's public origin. Link previews need absolute URLs. */
export function renderRosterPage(sharedRoster, catalog, origin) {
    return templates.render('roster', {...buildRosterView(sharedRoster, catalog), origin});
}

export function renderUnavailablePage() {
    return templates.render('unavailable', {});
}
