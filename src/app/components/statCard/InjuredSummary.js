import Equal from 'lucide-react-native/icons/equal';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import {useTranslation} from 'react-i18next';
import {Banner} from '../Banner';
import {describeStat} from './describeStat';

/** Says in words how the injured `side`, a result of `compareCardSides`, differs from the healthy one. */
export function InjuredSummary({side}) {
    const {t} = useTranslation('cards');
    const changedStats = side.stats.filter(({otherValue}) => otherValue !== null);
    const describeNames = (key, names) => names.length > 0 && t(key, {names: names.join(', ')});
    const lines = [
        changedStats.map(({name, value, otherValue}) => describeStat(name, value, otherValue, t)).join(', '),
        describeNames('side.gains', side.exclusiveNames),
        describeNames('side.loses', side.missingNames),
        describeNames('side.changes', side.changedNames),
    ].filter(Boolean);

    return lines.length > 0 ? (
        <Banner tone="warning" icon={HeartCrack} message={lines.join('\n')} />
    ) : (
        <Banner tone="textSecondary" icon={Equal} message={t('side.identical')} />
    );
}
