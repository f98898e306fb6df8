import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'app/components/EmptyState';
import {useUpdateCheckAction} from 'app/hooks/useUpdateCheckAction';

export function NoRulesState({hasGlossary, onOpenGlossary}) {
    const {t} = useTranslation('rules');
    const updateAction = useUpdateCheckAction();

    const actions = hasGlossary
        ? {action: {label: t('home.openGlossary'), icon: BookA, onPress: onOpenGlossary}, secondaryAction: updateAction}
        : {action: {...updateAction, icon: RefreshCw}};

    return <EmptyState icon={BookOpen} title={t('home.emptyTitle')} message={t('home.emptyMessage')} {...actions} />;
}
