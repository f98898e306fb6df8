import CopyPlus from 'lucide-react-native/icons/copy-plus';
import {useTranslation} from 'react-i18next';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';

export function StartingPointLink({onPress}) {
    const {t} = useTranslation('cards');

    return (
        <Panel>
            <ListRow
                title={t('startingPoint.title')}
                subtitle={t('startingPoint.subtitle')}
                leading={<IconTile icon={CopyPlus} />}
                hasChevron
                onPress={onPress}
            />
        </Panel>
    );
}
