import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {CatalogGate} from 'app/components/CatalogGate';
import {IconButton} from 'app/components/IconButton';
import {Screen} from 'app/components/Screen';
import {SegmentedControl} from 'app/components/SegmentedControl';
import {StatusBanner} from 'app/components/StatusBanner';
import {TabHeader} from 'app/components/TabHeader';
import {PublishedRosters} from 'app/screens/sharing/published/PublishedRosters';
import {selectHasCatalog} from 'app/store/catalogSlice';
import {createRosterDraft} from 'app/store/rosterThunks';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {MyRosters} from './list/MyRosters';
import {RosterListSkeleton} from './parts/RosterListSkeleton';

export function RostersScreen({listRef, isFocused, onImport, onOpenRoster, onOpenSharedRoster, onPlanSquad}) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const hasCatalog = useSelector(selectHasCatalog);
    const [listName, setListName] = useState('mine');
    const listOptions = [
        {value: 'mine', label: t('myRosters')},
        {value: 'published', label: t('sharing:published.tab')},
    ];

    function createRoster() {
        // The second tap of a double tap arrives after the editor has opened.
        if (isFocused) {
            onOpenRoster(dispatch(createRosterDraft()));
        }
    }

    return (
        <Screen>
            <TabHeader title={t('title')}>
                {hasCatalog && <IconButton variant="raised" icon={ClipboardPaste} label={t('importRoster')} onPress={onImport} />}
                {hasCatalog && <IconButton variant="raised" icon={Plus} label={t('newRoster')} onPress={createRoster} />}
            </TabHeader>
            <StatusBanner />
            <CatalogGate skeleton={<RosterListSkeleton />}>
                <SegmentedControl
                    label={t('sharing:published.listSwitch')}
                    options={listOptions}
                    value={listName}
                    onChange={setListName}
                    style={styles.listSwitch}
                />
                {listName === 'mine' ? (
                    <MyRosters listRef={listRef} onCreate={createRoster} onImport={onImport} onOpenRoster={onOpenRoster} onPlanSquad={onPlanSquad} />
                ) : (
                    <PublishedRosters listRef={listRef} isFocused={isFocused} onOpenRoster={onOpenSharedRoster} onShowMyRosters={() => setListName('mine')} />
                )}
            </CatalogGate>
        </Screen>
    );
}

const styles = StyleSheet.create({
    listSwitch: {marginHorizontal: SCREEN_MARGIN, marginBottom: GAP},
});
