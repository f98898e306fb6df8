import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from 'app/components/Chip';
import {Text} from 'app/components/Text';

export function ThreatLimitPicker({threatLimits, value, onChange}) {
    const {t} = useTranslation('sharing');

    return (
        <View style={styles.picker}>
            <Text aria-hidden variant="sectionLabel" color="textSecondary">
                {t('squad.threatLimit')}
            </Text>
            <View role="radiogroup" aria-label={t('squad.threatLimit')} style={styles.options}>
                {threatLimits.map((threatLimit) => (
                    <Chip
                        key={threatLimit}
                        role="radio"
                        aria-label={t('squad.threatLimitOption', {threatLimit})}
                        aria-checked={threatLimit === value}
                        label={String(threatLimit)}
                        isSelected={threatLimit === value}
                        onPress={() => onChange(threatLimit)}
                        style={styles.option}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: {marginVertical: -4, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6},
    options: {flexGrow: 1, flexShrink: 1, marginHorizontal: -2, flexDirection: 'row', flexWrap: 'wrap'},
    // The gap lies inside the 44-point targets, so that six of them fit beside the label.
    option: {flexGrow: 1, maxWidth: 72, paddingHorizontal: 2},
});
