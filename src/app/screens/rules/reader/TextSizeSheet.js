import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Sheet} from 'app/components/Sheet';
import {Stepper} from 'app/components/Stepper';
import {Text} from 'app/components/Text';
import {TextButton} from 'app/components/TextButton';
import {READER_TEXT_SCALES, selectReaderTextScale, setReaderTextScale} from 'app/store/readingSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, MAX_TEXT_SCALE} from 'app/theme/tokens';

export function TextSizeSheet({isOpen, onClose}) {
    const {t} = useTranslation('rules');
    const dispatch = useDispatch();
    const readerTextScale = useSelector(selectReaderTextScale);
    const scaleIndex = READER_TEXT_SCALES.indexOf(readerTextScale);
    const isAtAppMaximum = useTheme().textScale * readerTextScale >= MAX_TEXT_SCALE;

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('reader.textSize')} headerAction={<TextButton label={t('common:done')} onPress={onClose} />}>
            <View style={styles.row}>
                <Text color="textSecondary" style={styles.description}>
                    {t(isAtAppMaximum ? 'reader.textSizeAtMaximum' : 'reader.textSizeScope')}
                </Text>
                <Stepper
                    label={t('reader.textSizeLabel')}
                    value={scaleIndex}
                    valueText={`${Math.round(readerTextScale * 100)}%`}
                    minValue={0}
                    maxValue={isAtAppMaximum ? scaleIndex : READER_TEXT_SCALES.length - 1}
                    onChange={(nextScaleIndex) => dispatch(setReaderTextScale(READER_TEXT_SCALES[nextScaleIndex]))}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
    description: {flex: 1},
});
