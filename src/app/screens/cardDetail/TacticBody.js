import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useTranslation} from 'react-i18next';
import {CardText} from 'app/components/cardText/CardText';
import {SymbolIcon} from 'app/components/cardText/SymbolIcon';
import {Icon} from 'app/components/Icon';
import {Panel} from 'app/components/Panel';
import {AbilitySections} from 'app/components/statCard/AbilitySections';
import {TitledBlock} from 'app/components/statCard/TitledBlock';

export function TacticBody({card}) {
    const {t} = useTranslation('cards');
    const {timing, abilities} = card.stats;
    const renderIcon = (size) =>
        timing === 'active' || timing === 'reactive' ? <SymbolIcon name={timing} size={size} /> : <Icon icon={ScrollText} size={size} />;

    return (
        <>
            <Panel>
                <TitledBlock title={t(`tactic.timing.${timing ?? 'unknown'}`)} renderIcon={renderIcon}>
                    <CardText text={card.text} variant="reader" />
                </TitledBlock>
            </Panel>
            <AbilitySections abilities={abilities.map((ability) => ({ability}))} />
        </>
    );
}
