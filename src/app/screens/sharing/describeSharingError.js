import {describeRequestError} from 'app/screens/account/describeRequestError';

export function describeSharingError(error, t) {
    return t(`sharing:errors.${error.code}`, {defaultValue: describeRequestError(error, t)});
}
