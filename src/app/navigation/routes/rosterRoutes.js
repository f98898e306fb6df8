import {RosterEditorRoute} from './rosters/RosterEditorRoute';
import {RosterImportRoute} from './rosters/RosterImportRoute';
import {RosterPickerRoute} from './rosters/RosterPickerRoute';

export {RostersTab} from './rosters/RostersTab';

export const ROSTER_ROUTES = [
    {name: 'RosterEditor', component: RosterEditorRoute},
    {name: 'RosterPicker', component: RosterPickerRoute},
    {name: 'RosterImport', component: RosterImportRoute},
];
