import {useTranslation} from 'react-i18next';
import {UnavailableScreen} from 'app/components/UnavailableScreen';

/** Replaces the screen of a roster that a sync or a sign-out has removed. */
export function RosterUnavailableScreen({onBack}) {
    const {t} = useTranslation('rosters');

    return <UnavailableScreen title={t('unavailable.title')} message={t('unavailable.message')} onBack={onBack} />;
}
