import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {ChipGroup} from 'app/components/ChipGroup';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectIsCardUpdated} from 'app/store/lastSeenSlice';

/** Switches between a character's cards, and says which of them have an update that the player has not seen. */
export function FormSwitcher({forms, selectedId, onSelect}) {
    const {t} = useTranslation('cards');
    const updatedForms = useSelector((state) => forms.filter(({id}) => selectIsCardUpdated(state, id)), shallowEqual);

    return (
        <ChipGroup role="tablist" aria-label={t('detail.forms')} style={styles.chips}>
            {forms.map((form) => (
                <Chip
                    key={form.id}
                    role="tab"
                    aria-selected={form.id === selectedId}
                    label={joinDetails([form.name, updatedForms.includes(form) && t('common:entry.updated')])}
                    isSelected={form.id === selectedId}
                    onPress={() => onSelect(form.id)}
                />
            ))}
        </ChipGroup>
    );
}

const styles = StyleSheet.create({
    chips: {marginVertical: -4},
});
