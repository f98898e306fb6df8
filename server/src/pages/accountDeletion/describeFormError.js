import {CONFIRMATION_KEYWORD} from './deletionForm.js';

const relativeTimeFormat = new Intl.RelativeTimeFormat('en');

function formatDelay(seconds) {
    if (seconds < 60) {
        return relativeTimeFormat.format(seconds, 'second');
    }
    const minutes = Math.ceil(seconds / 60);
    return minutes < 60 ? relativeTimeFormat.format(minutes, 'minute') : relativeTimeFormat.format(Math.ceil(minutes / 60), 'hour');
}

function describeWrongCode(remainingAttemptCount) {
    return remainingAttemptCount === 0
        ? 'That code isn’t right, and it was your last try. Send a new code.'
        : `That code isn’t right. You have ${remainingAttemptCount} ${remainingAttemptCount === 1 ? 'try' : 'tries'} left.`;
}

/** Returns the message for an ApiError, keyed by the name of its field, or by `form` if no field caused it. */
export function describeFormError({code, details}) {
    switch (code) {
        case 'invalid_email':
            return {email: 'Enter an email address like name@example.com.'};
        case 'incomplete_code':
            return {code: 'Enter all 6 digits from the email.'};
        case 'wrong_code':
            return {code: describeWrongCode(details.remainingAttemptCount)};
        case 'code_expired':
            return {code: 'That code has expired or was already used. Send a new one to finish, or to check that the account is gone.'};
        case 'too_many_attempts':
            return {code: 'Too many wrong tries locked this code. Send a new one.'};
        case 'not_confirmed':
            return {confirmation: `Type the word ${CONFIRMATION_KEYWORD} and nothing else.`};
        case 'rate_limited':
            return {form: `Too many requests for a code. Try again ${formatDelay(details.retryAfterSeconds)}.`};
        case 'email_not_sent':
            return {form: 'We couldn’t send the email. Check the address and try again.'};
        case 'body_too_large':
            return {form: 'That was too much text for this form. Start again with your email address.'};
        default:
            return {form: 'Something went wrong. Try again in a moment.'};
    }
}
