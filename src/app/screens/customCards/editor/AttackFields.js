import clamp from 'lodash/clamp';
import {useTranslation} from 'react-i18next';
import {ATTACK_SHAPES, formatAttackRange, parseAttackRange} from 'core/cardText/attackRange';
import {DAMAGE_TYPES} from 'server/domain/cardStats';
import {ATTACK_STRENGTH_RANGE} from 'server/domain/limits';
import {SegmentedField} from './SegmentedField';
import {StepperRow} from './StepperRow';

const DISTANCE_RANGE = {min: 1, max: 9};

/** `onChange` receives the name of a field of `ability` and its new value. */
export function AttackFields({ability, onChange}) {
    const {t} = useTranslation('customCards');
    const {shape, distance: distanceText} = parseAttackRange(ability.range);
    // A copied catalog card may have another notation, such as "A*". It stays until the player changes the range.
    const distance = clamp(Number(distanceText) || DISTANCE_RANGE.min, DISTANCE_RANGE.min, DISTANCE_RANGE.max);

    return (
        <>
            <SegmentedField
                label={t('ability.damageType')}
                values={DAMAGE_TYPES}
                getValueLabel={(damageType) => t(`ability.damageTypes.${damageType}`)}
                value={ability.damageType}
                onChange={(damageType) => onChange('damageType', damageType)}
            />
            <SegmentedField
                label={t('ability.shape')}
                values={ATTACK_SHAPES}
                getValueLabel={(attackShape) => t(`ability.shapes.${attackShape}`)}
                value={shape}
                onChange={(newShape) => onChange('range', formatAttackRange({shape: newShape, distance}))}
            />
            <StepperRow
                label={t('ability.distance')}
                symbolName="range"
                range={DISTANCE_RANGE}
                value={distance}
                valueText={distanceText}
                onChange={(newDistance) => onChange('range', formatAttackRange({shape, distance: newDistance}))}
            />
            <StepperRow
                label={t('ability.strength')}
                symbolName="strength"
                range={ATTACK_STRENGTH_RANGE}
                value={ability.strength}
                onChange={(strength) => onChange('strength', strength)}
            />
        </>
    );
}
