import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {RecyclerList} from 'app/components/RecyclerList';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {selectWorkingCopies} from 'app/store/rosterSelectors';
import {useSyncRefreshControl} from 'app/sync/useSyncRefreshControl';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {MyRosterCard} from './MyRosterCard';
import {MyRosterMenu} from './MyRosterMenu';
import {NoRosters} from './NoRosters';

const getWorkingCopyId = ({id}) => id;

export function MyRosters({listRef, onCreate, onImport, onOpenRoster, onPlanSquad}) {
    const workingCopies = useSelector(selectWorkingCopies);
    const refreshControl = useSyncRefreshControl();
    const [menu, setMenu] = useState({rosterId: null, isOpen: false});
    const menuWorkingCopy = workingCopies.find(({id}) => id === menu.rosterId);

    const openMenu = useCallback((rosterId) => setMenu({rosterId, isOpen: true}), []);
    const renderCard = useCallback(({item}) => <MyRosterCard workingCopy={item} onOpen={onOpenRoster} onOpenMenu={openMenu} />, [onOpenRoster, openMenu]);

    if (workingCopies.length === 0) {
        return (
            <ScreenScrollView refreshControl={refreshControl}>
                <NoRosters onCreate={onCreate} onImport={onImport} />
            </ScreenScrollView>
        );
    }
    return (
        <>
            <RecyclerList
                ref={listRef}
                data={workingCopies}
                keyExtractor={getWorkingCopyId}
                renderItem={renderCard}
                refreshControl={refreshControl}
                contentContainerStyle={styles.content}
            />
            {menuWorkingCopy && (
                <MyRosterMenu
                    key={menuWorkingCopy.id}
                    workingCopy={menuWorkingCopy}
                    isOpen={menu.isOpen}
                    onClose={() => setMenu({...menu, isOpen: false})}
                    onOpenRoster={onOpenRoster}
                    onPlanSquad={onPlanSquad}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4},
});
