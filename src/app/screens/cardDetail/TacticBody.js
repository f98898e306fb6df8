import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CardText} from 'app/components/cardText/CardText';
import {SymbolIcon} from 'app/components/cardText/SymbolIcon';
import {Icon} from 'app/components/Icon';
import {Panel} from 'app/components/Panel';
import {AbilitySections} from 'app/components/statCard/AbilitySections';
import {TitledBlock} from 'app/components/statCard/TitledBlock';
import {Text} from 'app/components/Text';
import {selectCatalog} from 'app/store/catalogSlice';
import {getRowsByIds} from 'core/catalog/getRowsByIds';

export function TacticBody({card}) {
    const {t} = useTranslation('cards');
    const {timing, abilities} = card.stats;
    const affiliationNames = getRowsByIds(useSelector(selectCatalog).affiliationsById, card.restrictionAffiliationIds).map(({name}) => name);
    const requirement = affiliationNames.length > 0 && (
        <Text variant="captionStrong">{t('tactic.requires', {affiliations: affiliationNames.join(t('tactic.alternativeSeparator'))})}</Text>
    );
    const renderIcon = (size) =>
        timing === 'active' || timing === 'reactive' ? <SymbolIcon name={timing} size={size} /> : <Icon icon={ScrollText} size={size} />;

    return (
        <>
            <Panel>
                <TitledBlock title={t(`tactic.timing.${timing ?? 'unknown'}`)} renderIcon={renderIcon} detail={requirement}>
                    <CardText text={card.text} variant="reader" />
                </TitledBlock>
            </Panel>
            <AbilitySections abilities={abilities.map((ability) => ({ability}))} />
        </>
    );
}
