import sortBy from 'lodash/sortBy';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectCatalog} from 'app/store/catalogSlice';
import {getRowsByIds} from 'core/catalog/getRowsByIds';
import {Chip} from '../Chip';

/** Links to the affiliations of an entry, for a HeroHeader. Those that it leads come first, with a crown. */
export function AffiliationChips({entry, onOpenAffiliation}) {
    const {t} = useTranslation();
    const affiliations = getRowsByIds(useSelector(selectCatalog).affiliationsById, entry.affiliationIds);
    const isLed = (affiliationId) => entry.ledAffiliationIds.includes(affiliationId);

    return sortBy(affiliations, ({id}) => !isLed(id)).map(({id, name}) => (
        <Chip
            key={id}
            label={name}
            aria-label={isLed(id) ? t('entry.leads', {affiliation: name}) : name}
            icon={isLed(id) ? Crown : undefined}
            isOnArt
            onPress={() => onOpenAffiliation(id)}
        />
    ));
}
