import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {SearchField} from 'app/components/SearchField';
import {TextButton} from 'app/components/TextButton';
import {useBackHandler} from 'app/hooks/useBackHandler';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {addRecentSearch} from 'app/store/browseSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';

/** The screen width that the long placeholder needs at the default text size, and what Cancel takes from it. */
const LONG_PLACEHOLDER_WIDTH = 315;
const CANCEL_WIDTH = 60;

export function SearchBar({inputRef, queryText, isSearching, isScreenFocused, onChangeText, onStart, onCancel}) {
    const {t} = useTranslation('catalog');
    const dispatch = useDispatch();
    const isWide = useContentWidth() / useTheme().textScale >= LONG_PLACEHOLDER_WIDTH + (isSearching ? CANCEL_WIDTH : 0);

    function cancelSearch() {
        inputRef.current.blur();
        onCancel();
    }

    useBackHandler(isSearching && isScreenFocused, cancelSearch);

    return (
        <View style={[styles.bar, isSearching && styles.searching]}>
            <SearchField
                ref={inputRef}
                aria-label={t('search.placeholder')}
                placeholder={t(isWide ? 'search.placeholder' : 'search.shortPlaceholder')}
                value={queryText}
                onChangeText={onChangeText}
                onFocus={onStart}
                onSubmitEditing={() => dispatch(addRecentSearch(queryText))}
                style={styles.field}
            />
            {isSearching && <TextButton label={t('common:cancel')} onPress={cancelSearch} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8, flexDirection: 'row', alignItems: 'center', gap: GAP},
    searching: {paddingTop: 8},
    field: {flex: 1},
});
