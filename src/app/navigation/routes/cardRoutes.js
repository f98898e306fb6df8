import {AffiliationDetailRoute} from './cards/AffiliationDetailRoute';
import {BoxSetDetailRoute} from './cards/BoxSetDetailRoute';
import {CardDetailRoute} from './cards/CardDetailRoute';
import {MiniatureDetailRoute} from './cards/MiniatureDetailRoute';
import {TermMentionsRoute} from './cards/TermMentionsRoute';
import {WhatChangedRoute} from './cards/WhatChangedRoute';

export const CARD_ROUTES = [
    // From iOS 26 the back gesture starts anywhere by default, which would capture the swipe to the previous card.
    {name: 'CardDetail', component: CardDetailRoute, options: {fullScreenGestureEnabled: false}},
    {name: 'BoxSetDetail', component: BoxSetDetailRoute},
    {name: 'MiniatureDetail', component: MiniatureDetailRoute},
    {name: 'AffiliationDetail', component: AffiliationDetailRoute},
    {name: 'TermMentions', component: TermMentionsRoute},
    {name: 'WhatChanged', component: WhatChangedRoute},
];
