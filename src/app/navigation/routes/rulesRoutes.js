import {RulesReaderRoute} from './rules/RulesReaderRoute';

/** The reader is on the root stack too, so that Back returns to the card or search that opened it. */
export const RULES_ROUTES = [{name: 'RulesReader', component: RulesReaderRoute}];
