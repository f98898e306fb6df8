import {useTranslation} from 'react-i18next';
import {Panel} from '../Panel';
import {Section} from '../Section';
import {AbilityRow} from './AbilityRow';

const SECTION_NAMES = ['attack', 'leadership', 'superpower'];

function getSectionName({type}) {
    return SECTION_NAMES.includes(type) ? type : 'superpower';
}

/** `abilities` holds `{ability, otherVersion, isExclusive}` items, as `compareCardSides` returns them. Only `ability` is required. */
export function AbilitySections({abilities, isFlipped = false}) {
    const {t} = useTranslation('cards');

    return SECTION_NAMES.map((sectionName) => {
        const sectionAbilities = abilities.filter(({ability}) => getSectionName(ability) === sectionName);

        return (
            sectionAbilities.length > 0 && (
                <Section key={sectionName} title={t(`ability.section.${sectionName}`)}>
                    <Panel>
                        {sectionAbilities.map(({ability, otherVersion, isExclusive}, index) => (
                            <AbilityRow key={index} ability={ability} previousVersion={isFlipped ? otherVersion : null} isExclusive={isExclusive} />
                        ))}
                    </Panel>
                </Section>
            )
        );
    });
}
