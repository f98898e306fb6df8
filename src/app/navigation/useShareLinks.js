import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from 'app/providers/ServicesContext';
import {findShareSlug} from 'core/sharing/shareLinks';

/** Opens each incoming share link above the current screen, so Back returns to it, or to the tabs after a cold start. */
export function useShareLinks(navigationRef) {
    const {api, incomingLinks} = useServices();

    useEffect(() => {
        function openLink(url) {
            const slug = findShareSlug(url, api.baseUrl);
            if (slug && slug !== navigationRef.getCurrentRoute()?.params?.slug) {
                navigationRef.dispatch(StackActions.push('RosterViewer', {slug}));
            }
        }
        return incomingLinks.subscribe(openLink);
    }, [api, incomingLinks, navigationRef]);
}
