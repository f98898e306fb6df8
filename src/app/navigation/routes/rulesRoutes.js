import {StackNavigator} from '../StackNavigator';
import {BookmarksRoute} from './rules/BookmarksRoute';
import {CheatsheetsRoute} from './rules/CheatsheetsRoute';
import {GlossaryRoute} from './rules/GlossaryRoute';
import {RulesHomeRoute} from './rules/RulesHomeRoute';
import {RulesReaderRoute} from './rules/RulesReaderRoute';

/** The reader is on the root stack too, so that Back returns to the card or search that opened it. */
export const RULES_ROUTES = [{name: 'RulesReader', component: RulesReaderRoute}];

const TAB_ROUTES = [
    {name: 'RulesHome', component: RulesHomeRoute},
    {name: 'Bookmarks', component: BookmarksRoute},
    {name: 'Cheatsheets', component: CheatsheetsRoute},
    {name: 'Glossary', component: GlossaryRoute},
    ...RULES_ROUTES,
];

export function RulesTab() {
    return <StackNavigator routes={TAB_ROUTES} />;
}
