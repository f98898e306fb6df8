import Unlink from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {CatalogGate} from 'app/components/CatalogGate';
import {EmptyState} from 'app/components/EmptyState';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';
import {selectHasCatalog} from 'app/store/catalogSlice';
import {useGetSharedRosterQuery} from 'app/store/sharedRostersApi';
import {syncCatalog} from 'app/sync/syncCatalog';
import {ART_COLORS} from 'server/domain/artColors';
import {LoadFailure} from '../LoadFailure';
import {RosterViewSkeleton} from './RosterViewSkeleton';
import {SharedRoster} from './SharedRoster';

/** Loads the roster of a share link. On a fresh install it also waits for the first catalog download. */
export function RosterViewerScreen({slug, onBack, ...linkProps}) {
    const {t} = useTranslation('sharing');
    const dispatch = useDispatch();
    const hasCatalog = useSelector(selectHasCatalog);
    const {currentData: sharedRoster, error, isError, refetch} = useGetSharedRosterQuery(slug);

    if (sharedRoster && hasCatalog) {
        return <SharedRoster sharedRoster={sharedRoster} hasRefreshFailed={isError} onRefresh={refetch} onBack={onBack} {...linkProps} />;
    }

    /** On a fresh install the first catalog download fails together with the roster request, so one Retry repeats both. */
    function handleRetry() {
        refetch();
        if (!hasCatalog) {
            dispatch(syncCatalog());
        }
    }

    function renderRequestState() {
        if (sharedRoster === null) {
            return (
                <EmptyState
                    icon={Unlink}
                    color={ART_COLORS.magenta}
                    title={t('viewer.unavailableTitle')}
                    message={t('viewer.unavailableMessage')}
                    action={{label: t('viewer.unavailableAction'), onPress: onBack}}
                />
            );
        }
        return isError ? <LoadFailure keyPrefix="viewer" error={error} onRetry={handleRetry} /> : <RosterViewSkeleton />;
    }

    return (
        <Screen>
            <StackHeader title={sharedRoster?.content.name ?? t('viewer.title')} onBack={onBack} />
            {sharedRoster ? <CatalogGate skeleton={<RosterViewSkeleton />} /> : <ScreenScrollView hasBottomInset>{renderRequestState()}</ScreenScrollView>}
        </Screen>
    );
}
