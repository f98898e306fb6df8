import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'app/components/IconButton';
import {SearchField} from 'app/components/SearchField';
import {Text} from 'app/components/Text';
import {GAP, SCREEN_MARGIN, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {useIsCompact} from './useIsCompact';

/** `findInPage` comes from `useFindInPage`. `idleAction` stands beside the field while it is empty. */
export function FindBar({findInPage: {queryText, matches, matchIndex, setQueryText, selectNextMatch, selectPreviousMatch}, idleAction}) {
    const {t} = useTranslation('rules');
    const isCompact = useIsCompact();
    const hasMatches = matches.length > 0;

    const matchControls = queryText.trim() !== '' && (
        <View style={styles.controls}>
            <Text
                aria-live="polite"
                variant="caption"
                color={hasMatches ? 'textSecondary' : 'warning'}
                style={[isCompact && styles.compactCount, !hasMatches && styles.noMatches]}>
                {hasMatches ? t('reader.matchPosition', {position: matchIndex + 1, count: matches.length}) : t('reader.noMatches')}
            </Text>
            {hasMatches && <IconButton icon={ChevronUp} label={t('reader.previousMatch')} onPress={selectPreviousMatch} />}
            {hasMatches && <IconButton icon={ChevronDown} label={t('reader.nextMatch')} onPress={selectNextMatch} />}
        </View>
    );

    return (
        <View style={styles.bar}>
            <View style={styles.row}>
                <SearchField
                    value={queryText}
                    onChangeText={setQueryText}
                    placeholder={t('reader.find')}
                    trailing={!isCompact && matchControls}
                    style={styles.field}
                />
                {queryText === '' && idleAction}
            </View>
            {isCompact && matchControls && <View style={styles.secondRow}>{matchControls}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8},
    row: {flexDirection: 'row', alignItems: 'center', gap: 4},
    field: {flex: 1},
    secondRow: {marginBottom: -8},
    controls: {minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center'},
    compactCount: {flex: 1, paddingLeft: GAP},
    noMatches: {paddingRight: GAP},
});
