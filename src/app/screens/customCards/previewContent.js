import {MAX_ABILITY_NAME_LENGTH, MAX_ABILITY_TEXT_LENGTH, MAX_CUSTOM_CARD_NAME_LENGTH, truncateCodePoints} from 'server/domain/limits';

// The text of a draft may be empty or of any length. These functions return what to show for it.

export function getPreviewName(name, t) {
    return truncateCodePoints(name, MAX_CUSTOM_CARD_NAME_LENGTH) || t('customCards:unnamed');
}

export function getPreviewContent(content, t) {
    const abilities = content.abilities.map((ability) => ({
        ...ability,
        name: truncateCodePoints(ability.name, MAX_ABILITY_NAME_LENGTH) || t('customCards:ability.unnamed'),
        text: truncateCodePoints(ability.text, MAX_ABILITY_TEXT_LENGTH),
    }));

    return {...content, name: getPreviewName(content.name, t), abilities};
}
