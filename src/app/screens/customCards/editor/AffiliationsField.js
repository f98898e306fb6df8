import {useField} from 'formik';
import without from 'lodash/without';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {ChipGroup} from 'app/components/ChipGroup';
import {ColorDot} from 'app/components/ColorDot';
import {OptionSheet} from 'app/components/OptionSheet';
import {Section} from 'app/components/Section';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCatalog} from 'app/store/catalogSlice';
import {getRowsByIds} from 'core/catalog/getRowsByIds';
import {getAffiliationColor} from 'server/domain/artColors';
import {MAX_CUSTOM_CARD_AFFILIATION_COUNT} from 'server/domain/limits';

/** An affiliation that left the catalog is not shown, and the next change drops it. */
export function AffiliationsField() {
    const {t} = useTranslation('customCards');
    const showToast = useShowToast();
    const {affiliations, affiliationsById} = useSelector(selectCatalog);
    const [{value: affiliationIds}, , {setValue}] = useField('affiliationIds');
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const selectedAffiliations = getRowsByIds(affiliationsById, affiliationIds);
    const selectedIds = selectedAffiliations.map(({id}) => id);
    const options = without(affiliations, ...selectedAffiliations).map((affiliation) => ({
        value: affiliation.id,
        label: affiliation.name,
        leading: <ColorDot color={getAffiliationColor(affiliation)} />,
    }));

    function handleAddPress() {
        if (selectedIds.length < MAX_CUSTOM_CARD_AFFILIATION_COUNT) {
            setIsSheetOpen(true);
        } else {
            showToast({tone: 'info', message: t('affiliations.limit', {limit: MAX_CUSTOM_CARD_AFFILIATION_COUNT})});
        }
    }

    if (affiliations.length === 0) {
        return null;
    }
    return (
        <Section title={t('affiliations.title')}>
            <ChipGroup style={styles.chips}>
                {selectedAffiliations.map((affiliation) => (
                    <Chip
                        key={affiliation.id}
                        isSelected
                        label={affiliation.name}
                        aria-label={t('affiliations.remove', {name: affiliation.name})}
                        dotColor={getAffiliationColor(affiliation)}
                        trailingIcon={X}
                        onPress={() => setValue(without(selectedIds, affiliation.id))}
                    />
                ))}
                {options.length > 0 && <Chip icon={Plus} label={t('affiliations.add')} aria-label={t('affiliations.addTitle')} onPress={handleAddPress} />}
            </ChipGroup>
            <OptionSheet
                isOpen={isSheetOpen}
                title={t('affiliations.addTitle')}
                options={options}
                onChange={(id) => setValue([...selectedIds, id])}
                onClose={() => setIsSheetOpen(false)}
            />
        </Section>
    );
}

const styles = StyleSheet.create({
    // Cancels the padding of the chips' touch targets.
    chips: {marginVertical: -5},
});
