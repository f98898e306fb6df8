import {renderPage} from '../renderPage.js';
import {buildRosterView} from './buildRosterView.js';

const NOT_FOUND_MESSAGE = {title: 'Roster no longer available', description: 'It was deleted, made private or taken down. Ask its owner for a new link.'};
const OUTAGE_MESSAGE = {
    title: 'Couldn’t load this roster',
    description: 'Rollcall is having trouble right now. Try again in a minute.',
    action: {label: 'Retry', url: ''},
};

/** `origin` is this server's public origin. Link previews need absolute URLs. */
export function renderRosterPage(sharedRoster, catalog, origin) {
    return renderPage('share/roster', {...buildRosterView(sharedRoster, catalog), origin});
}

export function renderErrorPage(status) {
    return renderPage('message', status >= 500 ? OUTAGE_MESSAGE : NOT_FOUND_MESSAGE);
}
