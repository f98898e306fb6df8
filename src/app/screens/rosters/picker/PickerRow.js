import Info from 'lucide-react-native/icons/info';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Artwork} from 'app/components/art/Artwork';
import {Icon} from 'app/components/Icon';
import {EntryResultRow} from 'app/components/search/EntryResultRow';
import {Span} from 'app/components/Span';
import {Touchable} from 'app/components/Touchable';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectIsItemMissing} from 'app/store/rosterSelectors';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, RADIUS} from 'app/theme/tokens';
import {getEntryReference} from 'core/roster/entryReferences';
import {findMatchingPassage} from 'core/search/findMatchingPassage';
import {describeItem} from '../describeItem';
import {ROSTER_ARTWORK_SIZE} from '../parts/RosterItemRow';
import {ThreatCheckMark} from '../parts/ThreatCheckMark';

/** A checkbox row whose artwork opens the card. `problemText` says why the card would make the roster invalid. */
export const PickerRow = memo(function PickerRowContent({entry, queryText, affiliationId, isSelected, isRestricted, problemText, onToggle, onOpen}) {
    const {t} = useTranslation('rosters');
    const styles = useStyles();
    const catalog = useSelector(selectCatalog);
    const isMissing = useSelector((state) => selectIsItemMissing(state, {entry, isAvailable: true}));

    function getSubtitleProps() {
        if (problemText) {
            return {
                subtitle: (
                    <Span font="semiBold" color="warning">
                        {problemText}
                    </Span>
                ),
                subtitleLineCount: 4,
            };
        }
        // A match outside the name keeps the subtitle of EntryResultRow, which quotes it.
        return findMatchingPassage(entry, queryText).field === 'name'
            ? {subtitle: describeItem({entry, isRestricted, isMissing}, affiliationId, catalog, t)}
            : {};
    }

    return (
        <EntryResultRow
            entry={entry}
            queryText={queryText}
            role="checkbox"
            aria-checked={isSelected}
            leading={null}
            leadingControl={
                <Touchable aria-label={t('picker.open', {name: entry.name})} onPress={() => onOpen(entry)} style={styles.openButton}>
                    <View>
                        <Artwork name={entry.name} color={entry.color} imagePath={entry.imagePath} height={ROSTER_ARTWORK_SIZE} />
                        <View style={styles.infoMark}>
                            <Icon icon={Info} size={16} color="textSecondary" />
                        </View>
                    </View>
                </Touchable>
            }
            trailing={<ThreatCheckMark threat={entry.threat} isChecked={isSelected} />}
            onPress={() => onToggle({entry, reference: getEntryReference(entry)})}
            {...getSubtitleProps()}
        />
    );
});

const useStyles = createStylesHook(({colors}) => ({
    openButton: {alignSelf: 'stretch', paddingHorizontal: GAP, paddingVertical: 9, justifyContent: 'center'},
    infoMark: {position: 'absolute', right: -6, bottom: -5, padding: 1, borderRadius: RADIUS.pill, backgroundColor: colors.surface},
}));
