import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge} from 'app/components/Badge';
import {Icon} from 'app/components/Icon';
import {IconButton} from 'app/components/IconButton';
import {useCurrentTime} from 'app/hooks/useCurrentTime';
import {selectResolvedRoster} from 'app/store/rosterSelectors';
import {GAP} from 'app/theme/tokens';
import {getRosterTitle} from '../describeRoster';
import {RosterCard} from '../parts/RosterCard';
import {RosterStatusBadge} from '../parts/RosterStatusBadge';
import {getRosterFootnote} from './getRosterFootnote';

const EDIT_TIME_REFRESH_MS = 60000;

export const MyRosterCard = memo(function MyRosterCardContent({workingCopy, onOpen, onOpenMenu}) {
    const {t} = useTranslation('rosters');
    const roster = useSelector((state) => selectResolvedRoster(state, workingCopy.content));
    const currentTime = useCurrentTime(EDIT_TIME_REFRESH_MS);
    const isSynced = !workingCopy.draft && workingCopy.record.syncState === 'synced';
    const syncedMark = (
        <View accessible role="img" aria-label={t('list.synced')}>
            <Icon icon={CloudCheck} size={16} color="textSecondary" />
        </View>
    );
    const openMenu = () => onOpenMenu(workingCopy.id);

    return (
        <View style={styles.item}>
            <RosterCard
                roster={roster}
                badges={
                    <>
                        {roster.hasUpdatedCard && <Badge label={t('updatedCard')} />}
                        <RosterStatusBadge roster={roster} />
                    </>
                }
                footnote={{...getRosterFootnote(workingCopy, roster, currentTime, t), trailing: isSynced && syncedMark}}
                cornerControl={
                    <IconButton icon={Ellipsis} color="textSecondary" label={t('menu.openFor', {name: getRosterTitle(roster, t)})} onPress={openMenu} />
                }
                onPress={() => onOpen(workingCopy.id)}
                onLongPress={openMenu}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    item: {paddingBottom: GAP},
});
