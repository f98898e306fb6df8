import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DashedButton} from 'app/components/DashedButton';

export function AddCardsButton({roster, section, onPress}) {
    const {t} = useTranslation('rosters');
    const cardCount = roster.sections[section].length;

    return (
        <DashedButton
            label={t(`add.${section}`)}
            isFull={cardCount >= roster.limits[section]}
            onPress={() => onPress(section)}
            style={cardCount > 0 && styles.belowCards}
        />
    );
}

const styles = StyleSheet.create({
    belowCards: {marginTop: 10},
});
