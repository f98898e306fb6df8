import {AffiliationProgressRoute} from './collection/AffiliationProgressRoute';
import {CustomCardDetailRoute} from './collection/CustomCardDetailRoute';
import {CustomCardEditorRoute} from './collection/CustomCardEditorRoute';
import {CustomCardPreviewRoute} from './collection/CustomCardPreviewRoute';
import {CustomCardsRoute} from './collection/CustomCardsRoute';

export {CollectionTab} from './collection/CollectionTab';

export const COLLECTION_ROUTES = [
    {name: 'AffiliationProgress', component: AffiliationProgressRoute},
    {name: 'CustomCards', component: CustomCardsRoute},
    {name: 'CustomCardDetail', component: CustomCardDetailRoute},
    {name: 'CustomCardEditor', component: CustomCardEditorRoute},
    {name: 'CustomCardPreview', component: CustomCardPreviewRoute},
];
