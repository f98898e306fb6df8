import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {isSameYear} from 'date-fns/isSameYear';

const MINUTES_PER_WEEK = 7 * 24 * 60;

export function formatEditTime(updatedAt, currentTime, t) {
    const ageMinutes = differenceInMinutes(currentTime, updatedAt);
    if (ageMinutes < 1) {
        return t('rosters:list.justNow');
    }
    if (ageMinutes < MINUTES_PER_WEEK) {
        return formatDistanceStrict(updatedAt, currentTime, {addSuffix: true});
    }
    return format(updatedAt, isSameYear(updatedAt, currentTime) ? 'd MMM' : 'd MMM yyyy');
}
