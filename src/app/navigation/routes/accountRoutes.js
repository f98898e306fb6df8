import {CreditsRoute} from './account/CreditsRoute';
import {PrivacyRoute} from './account/PrivacyRoute';

export const ACCOUNT_ROUTES = [
    {name: 'Privacy', component: PrivacyRoute},
    {name: 'Credits', component: CreditsRoute},
];
