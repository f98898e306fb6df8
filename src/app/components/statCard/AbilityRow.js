import {useTranslation} from 'react-i18next';
import {Badge} from '../Badge';
import {CardText} from '../cardText/CardText';
import {SymbolIcon} from '../cardText/SymbolIcon';
import {AbilityProfile} from './AbilityProfile';
import {getAbilitySymbolName} from './getAbilitySymbolName';
import {TitledBlock} from './TitledBlock';

/** `previousVersion` is the healthy side's version of the ability, or null. `isExclusive` means that only this side has it. */
export function AbilityRow({ability, previousVersion, isExclusive = false}) {
    const {t} = useTranslation('cards');
    const badgeLabel = isExclusive ? t(`side.only.${ability.side}`) : previousVersion && t('side.changed');

    return (
        <TitledBlock
            title={ability.name}
            renderIcon={(size) => <SymbolIcon name={getAbilitySymbolName(ability)} size={size} />}
            badge={badgeLabel && <Badge label={badgeLabel} tone="warning" />}
            detail={<AbilityProfile ability={ability} previousVersion={previousVersion} />}>
            <CardText text={ability.text} comparedText={previousVersion?.text} />
        </TitledBlock>
    );
}
