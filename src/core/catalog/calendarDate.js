import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** Formats a `yyyy-MM-dd` date. `parseISO` reads it as local midnight, whereas `new Date` reads UTC and gives the previous day west of Greenwich. */
export function formatCalendarDate(isoDate) {
    return format(parseISO(isoDate), 'd MMM yyyy');
}
