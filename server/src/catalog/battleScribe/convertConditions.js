import {convertText} from './convertText.js';
import {convertToTitleCase} from './convertToTitleCase.js';

export function convertConditions(entry, {reportWarning}) {
    return {
        glossaryTerms: entry.profiles.map(({id, name, values}) => ({
            id: `term-${id}`,
            term: convertToTitleCase(name),
            body: convertText(values['Special Rules'], reportWarning),
        })),
    };
}
