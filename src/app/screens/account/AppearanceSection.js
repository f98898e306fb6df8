import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {SegmentedControl} from 'app/components/SegmentedControl';
import {Stepper} from 'app/components/Stepper';
import {Text} from 'app/components/Text';
import {selectTextScale, selectThemePreference, setTextScale, setThemePreference, TEXT_SCALES, THEME_PREFERENCES} from 'app/store/settingsSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, MAX_TEXT_SCALE} from 'app/theme/tokens';

export function AppearanceSection() {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const themePreference = useSelector(selectThemePreference);
    const textScale = useSelector(selectTextScale);
    const scaleIndex = TEXT_SCALES.indexOf(textScale);
    // The system's font scale multiplies the setting, so the text can reach its maximum before the last step.
    const isAtMaximum = useTheme().textScale >= MAX_TEXT_SCALE;

    return (
        <Section title={t('appearance.title')}>
            <SegmentedControl
                label={t('appearance.theme')}
                options={THEME_PREFERENCES.map((value) => ({value, label: t(`appearance.themes.${value}`)}))}
                value={themePreference}
                onChange={(value) => dispatch(setThemePreference(value))}
            />
            <Panel isPadded style={styles.textSizePanel}>
                <Text variant="bodyStrong" style={styles.label}>
                    {t('appearance.textSize')}
                </Text>
                <Stepper
                    label={t('appearance.textSize')}
                    value={scaleIndex}
                    valueText={t('appearance.percentage', {percentage: Math.round(textScale * 100)})}
                    minValue={0}
                    maxValue={isAtMaximum ? scaleIndex : TEXT_SCALES.length - 1}
                    onChange={(index) => dispatch(setTextScale(TEXT_SCALES[index]))}
                />
            </Panel>
        </Section>
    );
}

const styles = StyleSheet.create({
    textSizePanel: {marginTop: GAP, paddingVertical: 6, paddingRight: 6, flexDirection: 'row', alignItems: 'center', gap: GAP},
    label: {flex: 1},
});
