import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Panel} from 'app/components/Panel';
import {EntryResultRow} from 'app/components/search/EntryResultRow';
import {SearchField} from 'app/components/SearchField';
import {Text} from 'app/components/Text';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectCustomEntries} from 'app/store/customCardSelectors';
import {listRosterEntries} from 'core/roster/entryReferences';
import {searchEntries} from 'core/search/searchEntries';
import {ROSTER_ARTWORK_SIZE} from '../parts/RosterItemRow';

const MAX_RESULT_COUNT = 5;
const ROW_HEIGHT = 80;

/** Searches the cards that a roster can hold. `onChoose` receives an entry. */
export function CardSearch({inputRef, onChoose}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const customEntries = useSelector(selectCustomEntries);
    const [queryText, setQueryText] = useState('');
    const entries = useMemo(() => [...listRosterEntries(catalog), ...customEntries], [catalog, customEntries]);
    const isSearching = queryText.trim() !== '';
    const results = isSearching ? searchEntries(entries, queryText).slice(0, MAX_RESULT_COUNT) : [];

    const renderResult = (entry) => (
        <EntryResultRow key={entry.key} hasTypeLabel entry={entry} queryText={queryText} artworkSize={ROSTER_ARTWORK_SIZE} onPress={onChoose} />
    );

    return (
        <>
            <SearchField ref={inputRef} value={queryText} onChangeText={setQueryText} placeholder={t('import.search')} />
            <View style={styles.results}>
                {results.length > 0 ? (
                    <Panel>{results.map(renderResult)}</Panel>
                ) : (
                    <Text color="textSecondary">{t(isSearching ? 'import.searchEmpty' : 'import.searchHint')}</Text>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    // A constant height keeps the field in place while the results change.
    results: {minHeight: MAX_RESULT_COUNT * ROW_HEIGHT},
});
