import {parseRulesDocument} from 'core/rules/parseRulesDocument';
import {buildRulesDoc} from './catalog';

export function buildParsedDocument(bodyMarkdown, overrides) {
    return parseRulesDocument(buildRulesDoc({bodyMarkdown, ...overrides}));
}
