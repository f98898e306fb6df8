import {CODE_LIFETIME_MINUTES} from '../../auth/codeService.js';
import {renderPage} from '../renderPage.js';
import {CONFIRMATION_KEYWORD} from './deletionForm.js';

const FORM_VIEW = {title: 'Delete your account', description: 'Delete your Rollcall account and its data without the app.', errors: {}};

/** `view` is `{form, contactEmail, errors?, isRateLimited?}`. */
export function renderEmailStep(view) {
    return renderPage('accountDeletion/emailStep', {...FORM_VIEW, ...view});
}

/** `view` is `{form, errors?, isResent?}`. */
export function renderCodeStep(view) {
    return renderPage('accountDeletion/codeStep', {
        ...FORM_VIEW,
        codeLifetimeMinutes: CODE_LIFETIME_MINUTES,
        confirmationKeyword: CONFIRMATION_KEYWORD,
        ...view,
    });
}

export function renderDeletedPage() {
    return renderPage('message', {
        title: 'Account deleted',
        description: 'Your rosters, share links, collection and custom cards are gone from the server. Your devices clear their copies when they next sync.',
    });
}

export function renderNoAccountPage(email) {
    return renderPage('message', {
        title: 'No account to delete',
        description: `Rollcall has no account for ${email}. It’s already deleted, or you signed in with another address.`,
        action: {label: 'Try another email', url: '/delete-account'},
    });
}
