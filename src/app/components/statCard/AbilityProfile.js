import isNil from 'lodash/isNil';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {parseAttackRange} from 'core/cardText/attackRange';
import {GameSymbol} from '../cardText/GameSymbol';
import {TokenSpan} from '../cardText/TokenSpan';
import {Text} from '../Text';

const TEXT_VARIANT = 'captionStrong';

/** Returns the text of each part of the profile. A part that the ability lacks is null. */
function describeProfile({type, range, strength, cost}, t) {
    const attackRange = range ? parseAttackRange(range) : null;

    return {
        type: type === 'attack' || type === 'leadership' ? null : t(`ability.type.${type}`),
        range: attackRange && t(`ability.${attackRange.shape}`, {distance: attackRange.distance}),
        strength: isNil(strength) ? null : t('ability.dice', {count: strength}),
        cost: isNil(cost) ? null : String(cost),
    };
}

/** An ability's type or range, dice and cost, with the parts that differ from `previousVersion` highlighted. */
export function AbilityProfile({ability, previousVersion}) {
    const {t} = useTranslation('cards');
    const profile = describeProfile(ability, t);
    const previousProfile = previousVersion ? describeProfile(previousVersion, t) : profile;
    const parts = Object.entries(profile).filter(([, text]) => text !== null);
    const spokenParts = [
        ability.damageType && t(`ability.damageType.${ability.damageType}`),
        ...parts.map(([partName, text]) => (partName === 'cost' ? t('ability.cost', {cost: text}) : text)),
    ];

    if (parts.length === 0) {
        return null;
    }
    return (
        <Text variant={TEXT_VARIANT} aria-label={spokenParts.filter(Boolean).join(', ')}>
            {parts.map(([partName, text], index) => (
                <Fragment key={partName}>
                    {index > 0 && ' · '}
                    <TokenSpan token={{type: 'text', text, change: text === previousProfile[partName] ? 'unchanged' : 'different'}} />
                </Fragment>
            ))}
            {profile.cost !== null && (
                <>
                    {'\u00a0'}
                    <GameSymbol name="power" variant={TEXT_VARIANT} />
                </>
            )}
        </Text>
    );
}
