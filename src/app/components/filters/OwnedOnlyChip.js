import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '../Chip';
import {useOwnedFilterLabel} from './useOwnedFilterLabel';

export function OwnedOnlyChip({isChecked, onPress}) {
    const {t} = useTranslation('catalog');
    const checkedLabel = useOwnedFilterLabel();

    return (
        <Chip
            role="checkbox"
            aria-checked={isChecked}
            label={isChecked ? checkedLabel : t('filters.facets.owned')}
            icon={isChecked ? Check : undefined}
            isSelected={isChecked}
            onPress={onPress}
            style={styles.chip}
        />
    );
}

const styles = StyleSheet.create({
    chip: {alignSelf: 'flex-start', marginVertical: -4},
});
