import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Artwork} from 'app/components/art/Artwork';
import {ListRow} from 'app/components/ListRow';
import {HighlightedText} from 'app/components/search/HighlightedText';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {filterEntries} from 'core/browse/filters';
import {getAffiliationColor} from 'server/domain/artColors';

export function AffiliationResultRow({affiliation, queryText, onPress}) {
    const {t} = useTranslation('catalog');
    const {entriesByType} = useSelector(selectCatalog);
    const characterCount = filterEntries(entriesByType.character, [{facet: 'affiliation', value: affiliation.id}]).length;

    return (
        <ListRow
            title={<HighlightedText text={affiliation.name} queryText={queryText} />}
            subtitle={joinDetails([t('search.affiliation'), t('counts.character', {count: characterCount})])}
            leading={<Artwork name={affiliation.name} color={getAffiliationColor(affiliation)} />}
            hasChevron
            onPress={onPress}
        />
    );
}
