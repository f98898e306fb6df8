import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {SymbolIcon} from 'app/components/cardText/SymbolIcon';
import {IconButton} from 'app/components/IconButton';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {getAbilitySymbolName} from 'app/components/statCard/getAbilitySymbolName';
import {joinDetails} from 'app/i18n/describeEntry';
import {useTheme} from 'app/theme/ThemeProvider';
import {convertToPlainText} from 'core/cardText/parseCardText';

/** The row that opens an ability's fields and moves it in the list. */
export function AbilityHeader({ability, index, abilityCount, isExpanded, onPress, onMove}) {
    const {t} = useTranslation('customCards');
    const {isLargeText} = useTheme();
    const {name} = ability;

    const moveButtons = (
        <>
            <IconButton icon={ArrowUp} iconSize={19} label={t('ability.moveUp', {name})} isDisabled={index === 0} onPress={() => onMove(index - 1)} />
            <IconButton
                icon={ArrowDown}
                iconSize={19}
                label={t('ability.moveDown', {name})}
                isDisabled={index === abilityCount - 1}
                onPress={() => onMove(index + 1)}
            />
        </>
    );

    return (
        <ListRow
            title={name}
            subtitle={joinDetails([t(`ability.types.${ability.type}`), ability.side && t(`cards:side.only.${ability.side}`), convertToPlainText(ability.text)])}
            subtitleLineCount={1}
            leading={
                !isLargeText && (
                    <IconTile>
                        <SymbolIcon name={getAbilitySymbolName(ability)} size={22} />
                    </IconTile>
                )
            }
            trailingControl={abilityCount > 1 && moveButtons}
            aria-label={t('ability.edit', {name})}
            aria-expanded={isExpanded}
            onPress={onPress}
        />
    );
}
