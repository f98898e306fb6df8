import {CODE_LIFETIME_MINUTES} from '../../auth/codeService.js';
import {REFRESH_TOKEN_LIFETIME_DAYS} from '../../auth/sessionService.js';
import {renderPage} from '../renderPage.js';

export function createPrivacyPageHandler({contactEmail}) {
    const html = renderPage('privacy/privacy', {contactEmail, codeLifetimeMinutes: CODE_LIFETIME_MINUTES, sessionLifetimeDays: REFRESH_TOKEN_LIFETIME_DAYS});

    return function sendPrivacyPage(_request, response) {
        response.send(html);
    };
}
