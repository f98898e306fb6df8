import memoize from 'lodash/memoize';
import {indexInitials} from './indexInitials';
import {splitWords} from './normalizeText';
import {MINOR_WORDS} from './rewriteWord';

/** Returns the words of `text`, its compact form from each word on, and its initials, each between spaces. Few texts exist, so all are cached. */
const indexTagText = memoize((text) => {
    const words = splitWords(text);
    const forms = words.flatMap((word, index) => (MINOR_WORDS.has(word) ? [] : [word, words.slice(index).join('')]));
    return ` ${[...new Set(forms)].join(' ')} ${indexInitials(words)}`;
});

/** Normalizes the `tags` of `SearchFields` into one string, with a "|" between tags. */
export function indexTags(tags) {
    return tags.map((texts) => texts.map(indexTagText).join('')).join('|');
}
