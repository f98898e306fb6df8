import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {RANGES_BY_STAT} from 'core/customCard/formSchema';
import {DAMAGE_TYPES, SPEEDS} from 'server/domain/cardStats';
import {CONTENT_FIELD_BY_DEFENSE} from 'server/domain/customCardDefenses';
import {SegmentedField} from './SegmentedField';
import {StepperRow} from './StepperRow';

export function StatFields() {
    const {t} = useTranslation('customCards');
    const {values, setFieldValue} = useFormikContext();

    const renderStat = (stat, rowProps) => (
        <StepperRow
            key={stat}
            label={t(`stat.${stat}`)}
            range={RANGES_BY_STAT[stat]}
            value={values[stat]}
            onChange={(value) => setFieldValue(stat, value)}
            style={styles.row}
            {...rowProps}
        />
    );

    return (
        <>
            <Section title={t('editor.stats')}>
                <Panel>
                    {renderStat('threat')}
                    {renderStat('healthyStamina')}
                    {renderStat('injuredStamina', {hint: values.injuredStamina === 0 && t('editor.oneSided')})}
                    {renderStat('size')}
                </Panel>
            </Section>
            <SegmentedField
                label={t('cards:stat.label.speed')}
                values={SPEEDS}
                getValueLabel={(speed) => t(`cards:speed.${speed}`)}
                value={values.speed}
                onChange={(speed) => setFieldValue('speed', speed)}
            />
            <Section title={t('editor.defense')}>
                <Panel>{DAMAGE_TYPES.map((damageType) => renderStat(CONTENT_FIELD_BY_DEFENSE[`${damageType}Defense`], {symbolName: damageType}))}</Panel>
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    row: {paddingLeft: 14, paddingRight: 8, paddingVertical: 6},
});
