import {useTranslation} from 'react-i18next';
import {UnavailableScreen} from '../UnavailableScreen';

/** Replaces a detail screen whose id is not in the catalog. `itemType` is a key of the `notFound.title` strings. */
export function NotFoundView({itemType, onBack}) {
    const {t} = useTranslation('cards');

    return <UnavailableScreen title={t(`notFound.title.${itemType}`)} message={t('notFound.message')} onBack={onBack} />;
}
