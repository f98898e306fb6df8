import {RECORD_LIMITS} from 'core/sync/recordTypes';

/** Returns the reason why the server refused a record of `recordType`. */
export function describeRejection({code, message}, recordType, t) {
    return code === 'record_limit_reached'
        ? t(`account:recordLimit.${recordType}`, {limit: RECORD_LIMITS[recordType]})
        : t('account:rejection.reason', {message});
}
