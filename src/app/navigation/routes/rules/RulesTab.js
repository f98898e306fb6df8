import {StackNavigator} from '../../StackNavigator';
import {RULES_ROUTES} from '../rulesRoutes';
import {BookmarksRoute} from './BookmarksRoute';
import {CheatsheetsRoute} from './CheatsheetsRoute';
import {GlossaryRoute} from './GlossaryRoute';
import {RulesHomeRoute} from './RulesHomeRoute';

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
