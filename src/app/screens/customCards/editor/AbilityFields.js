import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'app/components/Button';
import {Checkbox} from 'app/components/Checkbox';
import {Chip} from 'app/components/Chip';
import {ChipGroup} from 'app/components/ChipGroup';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {AbilityRow} from 'app/components/statCard/AbilityRow';
import {TextButton} from 'app/components/TextButton';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP} from 'app/theme/tokens';
import {VARIABLE_COST} from 'core/customCard/formValues';
import {ABILITY_TYPES, SIDE_NAMES} from 'server/domain/cardStats';
import {ABILITY_COST_RANGE, MAX_ABILITY_NAME_LENGTH} from 'server/domain/limits';
import {AbilityTextField} from './AbilityTextField';
import {AttackFields} from './AttackFields';
import {NameField} from './NameField';
import {SegmentedField} from './SegmentedField';
import {StepperRow} from './StepperRow';

const BOTH_SIDES = 'both';

/** A range without a second value disables both buttons of the stepper. */
const VARIABLE_COST_PROPS = {value: 0, valueText: VARIABLE_COST, range: {min: 0, max: 0}};

/** The fields of the ability at `index`, with that ability's own preview directly below its text. */
export function AbilityFields({index, previewAbility, onRemove, onDone}) {
    const {t} = useTranslation('customCards');
    const styles = useStyles();
    const {values, setFieldValue} = useFormikContext();
    const ability = values.abilities[index];
    const hasVariableCost = ability.cost === VARIABLE_COST;

    const setAbilityField = (field, value) => setFieldValue(`abilities.${index}.${field}`, value);

    return (
        <View style={styles.fields}>
            <NameField name={`abilities.${index}.name`} label={t('ability.name')} maxLength={MAX_ABILITY_NAME_LENGTH} />
            <Section title={t('ability.type')}>
                <ChipGroup role="radiogroup" aria-label={t('ability.type')} style={styles.types}>
                    {ABILITY_TYPES.map((type) => (
                        <Chip
                            key={type}
                            role="radio"
                            aria-checked={type === ability.type}
                            isSelected={type === ability.type}
                            label={t(`ability.types.${type}`)}
                            onPress={() => setAbilityField('type', type)}
                        />
                    ))}
                </ChipGroup>
            </Section>
            {ability.type === 'attack' && <AttackFields ability={ability} onChange={setAbilityField} />}
            <StepperRow
                label={t('ability.cost')}
                symbolName="power"
                range={ABILITY_COST_RANGE}
                value={ability.cost}
                onChange={(cost) => setAbilityField('cost', cost)}
                {...(hasVariableCost && VARIABLE_COST_PROPS)}
            />
            <Checkbox
                label={t('ability.variableCost')}
                isChecked={hasVariableCost}
                onChange={(isChecked) => setAbilityField('cost', isChecked ? VARIABLE_COST : 0)}
            />
            {values.injuredStamina > 0 && (
                <SegmentedField
                    label={t('ability.side')}
                    values={[BOTH_SIDES, ...SIDE_NAMES]}
                    getValueLabel={(side) => (side === BOTH_SIDES ? t('ability.bothSides') : t(`cards:side.${side}`))}
                    value={ability.side ?? BOTH_SIDES}
                    onChange={(side) => setAbilityField('side', side === BOTH_SIDES ? null : side)}
                />
            )}
            <AbilityTextField name={`abilities.${index}.text`} />
            <Section title={t('ability.preview')}>
                <Panel style={styles.preview}>
                    <AbilityRow ability={previewAbility} isExclusive={Boolean(previewAbility.side)} />
                </Panel>
            </Section>
            <View style={styles.actions}>
                <TextButton color="error" label={t('ability.remove')} onPress={onRemove} />
                <Button isCompact variant="secondary" label={t('common:done')} onPress={onDone} />
            </View>
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    fields: {padding: GAP, gap: 10},
    // Cancels the padding of the chips' touch targets.
    types: {marginVertical: -5},
    preview: {backgroundColor: colors.background},
    actions: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
}));
