import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCatalogSyncStatus} from 'app/store/statusSlice';
import {syncCatalog} from 'app/sync/syncCatalog';

export function NoRulesState({hasGlossary, onOpenGlossary}) {
    const {t} = useTranslation('rules');
    const store = useStore();
    const showToast = useShowToast();

    async function handleUpdatePress() {
        await store.dispatch(syncCatalog());
        const hasFailed = selectCatalogSyncStatus(store.getState()) === 'failed';
        showToast(hasFailed ? {message: t('home.checkFailed'), tone: 'error'} : {message: t('home.checked')});
    }

    const updateAction = {label: t('home.checkForUpdates'), onPress: handleUpdatePress};
    const actions = hasGlossary
        ? {action: {label: t('home.openGlossary'), icon: BookA, onPress: onOpenGlossary}, secondaryAction: updateAction}
        : {action: {...updateAction, icon: RefreshCw}};

    return <EmptyState icon={BookOpen} title={t('home.emptyTitle')} message={t('home.emptyMessage')} {...actions} />;
}
