import {object, string} from 'yup';
import {normalizeName} from 'core/sync/normalizeName';
import {countCodePoints, MAX_ROSTER_NAME_LENGTH} from 'server/domain/limits';

/** What a roster needs in order to be saved. Each message is an error code. The rules for its cards are in `validateRoster`. */
export const rosterSchema = object({
    name: string()
        .transform(normalizeName)
        .required('name_required')
        .test('length', 'name_too_long', (name = '') => countCodePoints(name) <= MAX_ROSTER_NAME_LENGTH),
    affiliationId: string().nullable(),
    formatId: string().nullable(),
});
