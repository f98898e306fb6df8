import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '../Chip';

export function OwnedOnlyChip({isChecked, onPress}) {
    const {t} = useTranslation('catalog');

    return (
        <Chip
            role="checkbox"
            aria-checked={isChecked}
            label={t('filters.facets.owned')}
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
