import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {CardText} from 'app/components/cardText/CardText';
import {Icon} from 'app/components/Icon';
import {Panel} from 'app/components/Panel';
import {TitledBlock} from 'app/components/statCard/TitledBlock';

export function CrisisBody({card}) {
    const {t} = useTranslation('cards');
    const blocks = [
        {name: 'setup', icon: MapIcon, text: card.stats.setup},
        {name: 'scoring', icon: Trophy, text: card.stats.scoring},
        {name: 'specialRules', icon: TriangleAlert, text: card.text},
    ].filter(({text}) => text.trim() !== '');

    if (blocks.length === 0) {
        return null;
    }
    return (
        <Panel>
            {blocks.map(({name, icon, text}) => (
                <TitledBlock key={name} title={t(`crisis.${name}`)} renderIcon={(size) => <Icon icon={icon} size={size} />}>
                    <CardText text={text} />
                </TitledBlock>
            ))}
        </Panel>
    );
}
