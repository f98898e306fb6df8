import {insert, move, useFormikContext} from 'formik';
import union from 'lodash/union';
import without from 'lodash/without';
import xor from 'lodash/xor';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DashedButton} from 'app/components/DashedButton';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {useShowToast} from 'app/providers/ToastProvider';
import {createAbilityValues} from 'core/customCard/formValues';
import {MAX_ABILITY_COUNT} from 'server/domain/limits';
import {AbilityFields} from './AbilityFields';
import {AbilityHeader} from './AbilityHeader';

/**
 * The form's abilities. `previewAbilities` holds each as the card shows it, and those in `expandedKeys` show their fields.
 * Expanding one leaves the others as they are: collapsing one above it would move it off the screen.
 */
export function AbilityList({previewAbilities, expandedKeys, onExpandedKeysChange}) {
    const {t} = useTranslation('customCards');
    const showToast = useShowToast();
    const {values, setFieldValue, setFieldTouched, setStatus} = useFormikContext();
    const {abilities} = values;
    // Undo runs from a toast, after later edits.
    const latestAbilitiesRef = useRef(abilities);
    useEffect(() => {
        latestAbilitiesRef.current = abilities;
    });

    /** Formik records touched fields by index, and a change of the list makes those stale. */
    function setAbilities(newAbilities) {
        setFieldTouched('abilities', false, false);
        setFieldValue('abilities', newAbilities);
    }

    /** Returns the inserted ability, or null at the limit. */
    function insertWithinLimit(index, ability) {
        if (latestAbilitiesRef.current.length >= MAX_ABILITY_COUNT) {
            showToast({tone: 'info', message: t('ability.limit', {limit: MAX_ABILITY_COUNT})});
            return null;
        }
        const newAbility = createAbilityValues(latestAbilitiesRef.current, ability);
        setAbilities(insert(latestAbilitiesRef.current, index, newAbility));
        return newAbility;
    }

    function addAbility() {
        const newAbility = insertWithinLimit(abilities.length);
        if (newAbility) {
            onExpandedKeysChange(union(expandedKeys, [newAbility.key]));
            setStatus({fieldToFocus: `abilities.${abilities.length}.name`});
        }
    }

    function removeAbility(index) {
        setAbilities(without(abilities, abilities[index]));
        showToast({
            message: t('ability.removed', {name: previewAbilities[index].name}),
            action: {label: t('common:undo'), onPress: () => insertWithinLimit(index, abilities[index])},
        });
    }

    function renderAbility({key}, index) {
        const isExpanded = expandedKeys.includes(key);
        const toggleFields = () => onExpandedKeysChange(xor(expandedKeys, [key]));
        return (
            <Panel key={key}>
                <AbilityHeader
                    ability={previewAbilities[index]}
                    index={index}
                    abilityCount={abilities.length}
                    isExpanded={isExpanded}
                    onPress={toggleFields}
                    onMove={(newIndex) => setAbilities(move(abilities, index, newIndex))}
                />
                {isExpanded && (
                    <AbilityFields index={index} previewAbility={previewAbilities[index]} onRemove={() => removeAbility(index)} onDone={toggleFields} />
                )}
            </Panel>
        );
    }

    return (
        <Section title={t('ability.title')} detail={`${abilities.length}/${MAX_ABILITY_COUNT}`}>
            <View style={styles.list}>
                {abilities.map(renderAbility)}
                <DashedButton label={t('ability.add')} isFull={abilities.length >= MAX_ABILITY_COUNT} onPress={addAbility} />
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    list: {gap: 10},
});
