import {RosterViewerRoute} from './sharing/RosterViewerRoute';
import {SquadPlannerRoute} from './sharing/SquadPlannerRoute';

export const SHARING_ROUTES = [
    {name: 'RosterViewer', component: RosterViewerRoute},
    {name: 'SquadPlanner', component: SquadPlannerRoute},
];
