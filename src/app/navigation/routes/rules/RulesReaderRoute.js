import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {RulesReaderScreen} from 'app/screens/rules/reader/RulesReaderScreen';
import {useLinks} from '../../useLinks';

export function RulesReaderRoute({navigation, route}) {
    const {documentId, headingSlug, queryText} = route.params;
    const {goBack, openCard, openRule} = useLinks();
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

    return (
        <RulesReaderScreen
            documentId={documentId}
            headingSlug={headingSlug}
            queryText={queryText}
            hasBottomInset={!hasTabBar}
            onBack={goBack}
            onOpenCard={openCard}
            onOpenRule={openRule}
            onOpenAdjacentRule={(params) => navigation.replace(route.name, params)}
        />
    );
}
