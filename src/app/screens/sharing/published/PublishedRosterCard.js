import UserRound from 'lucide-react-native/icons/user-round';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge} from 'app/components/Badge';
import {joinDetails} from 'app/i18n/describeEntry';
import {formatEditTime} from 'app/i18n/formatEditTime';
import {RosterCard} from 'app/screens/rosters/parts/RosterCard';
import {RosterStatusBadge} from 'app/screens/rosters/parts/RosterStatusBadge';
import {selectCatalog} from 'app/store/catalogSlice';
import {GAP} from 'app/theme/tokens';
import {resolvePublishedRoster} from 'core/sharing/resolveSharedRosters';

export const PublishedRosterCard = memo(function PublishedRosterCardContent({publishedRoster, onOpen}) {
    const {t} = useTranslation('sharing');
    const roster = resolvePublishedRoster(publishedRoster, useSelector(selectCatalog));
    const {slug, ownerDisplayName, updatedAt} = publishedRoster;

    return (
        <View style={styles.item}>
            <RosterCard
                roster={roster}
                badges={
                    <>
                        {roster.status !== 'valid' && <RosterStatusBadge roster={roster} />}
                        <Badge label={roster.format.name} tone="textSecondary" />
                    </>
                }
                footnote={{icon: UserRound, text: joinDetails([t('byOwner', {name: ownerDisplayName}), formatEditTime(updatedAt, Date.now(), t)])}}
                onPress={() => onOpen(slug)}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    item: {paddingBottom: GAP},
});
