import {TermMentionsScreen} from 'app/screens/termMentions/TermMentionsScreen';
import {useLinks} from '../../useLinks';

export function TermMentionsRoute({route}) {
    const links = useLinks();

    return <TermMentionsScreen termId={route.params.termId} onBack={links.goBack} onOpenEntry={links.openEntry} />;
}
