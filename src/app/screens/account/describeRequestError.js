import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';

export function describeRequestError({code, details}, t) {
    return t([`account:errors.${code}`, 'account:errors.unexpected'], {
        count: details?.remainingAttemptCount,
        delay: formatDistanceStrict(0, (details?.retryAfterSeconds ?? 0) * 1000, {roundingMethod: 'ceil'}),
    });
}
