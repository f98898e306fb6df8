import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Screen} from 'app/components/Screen';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectOwnSlugs} from 'app/store/moderationSelectors';
import {syncCatalog} from 'app/sync/syncCatalog';
import {resolveSharedRoster} from 'core/sharing/resolveSharedRosters';
import {ModerationMenu} from '../moderation/ModerationMenu';
import {RetryBanner} from '../RetryBanner';
import {CopyRosterButton} from './CopyRosterButton';
import {RosterView} from './RosterView';
import {SharedRosterActions} from './SharedRosterActions';

/** The Roster Viewer of a loaded `GET /r/{slug}` response. */
export function SharedRoster({sharedRoster, hasRefreshFailed, onRefresh, onOpenRoster, ...rosterViewProps}) {
    const {t} = useTranslation('sharing');
    const dispatch = useDispatch();
    const catalog = useSelector(selectCatalog);
    const roster = useMemo(() => resolveSharedRoster(sharedRoster, catalog), [sharedRoster, catalog]);
    const {slug, ownerDisplayName, content} = sharedRoster;
    const isCatalogOutdated = content.catalogVersion > catalog.version;
    const isOwnRoster = useSelector(selectOwnSlugs).includes(slug);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const menuAction = {icon: EllipsisVertical, label: t('viewer.menu'), onPress: () => setIsMenuOpen(true)};

    useEffect(() => {
        if (isCatalogOutdated) {
            dispatch(syncCatalog());
        }
    }, [dispatch, isCatalogOutdated]);

    const cardsHeader = (
        <>
            {hasRefreshFailed && <RetryBanner message={t('viewer.refreshFailed')} onRetry={onRefresh} />}
            {roster.items.length > 0 && <SharedRosterActions roster={roster} slug={slug} />}
        </>
    );

    return (
        <Screen hasTopInset={false}>
            <RosterView
                roster={roster}
                rosterKey={slug}
                subtitle={t('byOwner', {name: ownerDisplayName})}
                initialViewName="cards"
                cardsHeader={cardsHeader}
                barAction={isOwnRoster ? undefined : menuAction}
                {...rosterViewProps}
            />
            <ScreenFooter>
                <CopyRosterButton sharedRoster={sharedRoster} onOpenRoster={onOpenRoster} />
            </ScreenFooter>
            <ModerationMenu sharedRoster={sharedRoster} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
        </Screen>
    );
}
