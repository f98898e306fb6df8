import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {CatalogGate} from 'app/components/CatalogGate';
import {IconButton} from 'app/components/IconButton';
import {Screen} from 'app/components/Screen';
import {StatusBanner} from 'app/components/StatusBanner';
import {TabHeader} from 'app/components/TabHeader';
import {selectHasCatalog} from 'app/store/catalogSlice';
import {createRosterDraft} from 'app/store/rosterThunks';
import {MyRosters} from './list/MyRosters';
import {RosterListSkeleton} from './parts/RosterListSkeleton';

export function RostersScreen({listRef, onOpenRoster, onImport}) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const hasCatalog = useSelector(selectHasCatalog);
    const createRoster = () => onOpenRoster(dispatch(createRosterDraft()));

    return (
        <Screen>
            <TabHeader title={t('title')}>
                {hasCatalog && <IconButton variant="raised" icon={ClipboardPaste} label={t('importRoster')} onPress={onImport} />}
                {hasCatalog && <IconButton variant="raised" icon={Plus} label={t('newRoster')} onPress={createRoster} />}
            </TabHeader>
            <StatusBanner />
            <CatalogGate skeleton={<RosterListSkeleton />}>
                <MyRosters listRef={listRef} onCreate={createRoster} onImport={onImport} onOpenRoster={onOpenRoster} />
            </CatalogGate>
        </Screen>
    );
}
