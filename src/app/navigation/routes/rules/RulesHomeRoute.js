import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {RulesScreen} from 'app/screens/rules/home/RulesScreen';
import {useLinks} from '../../useLinks';

export function RulesHomeRoute({navigation}) {
    const {openRule} = useLinks();
    const scrollRef = useRef(null);
    useScrollToTop(scrollRef);

    return (
        <RulesScreen
            scrollRef={scrollRef}
            onOpenRule={openRule}
            onOpenBookmarks={() => navigation.navigate('Bookmarks')}
            onOpenCheatsheets={() => navigation.navigate('Cheatsheets')}
            onOpenGlossary={() => navigation.navigate('Glossary')}
        />
    );
}
