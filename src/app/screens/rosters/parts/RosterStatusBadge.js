import {useTranslation} from 'react-i18next';
import {Badge} from 'app/components/Badge';

const TONES = {valid: 'success', incomplete: 'warning', invalid: 'error', retired: 'error'};

export function RosterStatusBadge({roster}) {
    const {t} = useTranslation('rosters');
    const statusKey = roster.problems.some(({code}) => code === 'card_retired') ? 'retired' : roster.status;

    return <Badge label={t(`status.${statusKey}`)} tone={TONES[statusKey]} />;
}
