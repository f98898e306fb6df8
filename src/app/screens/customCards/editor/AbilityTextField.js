import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from 'app/components/TextField';
import {createStylesHook} from 'app/theme/createStylesHook';
import {insertSymbol, toggleBold} from 'core/customCard/editCardText';
import {normalizeAbilityText} from 'core/customCard/formValues';
import {MAX_ABILITY_TEXT_LENGTH} from 'server/domain/limits';
import {SymbolToolbar} from './SymbolToolbar';
import {useFormTextField} from './useFormTextField';

/** The toolbar stands above the input, where the keyboard cannot cover it. */
export function AbilityTextField({name}) {
    const {t} = useTranslation('customCards');
    const styles = useStyles();
    const {ref: inputRef, value, onChangeText, ...textFieldProps} = useFormTextField(name, MAX_ABILITY_TEXT_LENGTH, normalizeAbilityText);
    const selectionRef = useRef({start: value.length, end: value.length});
    // The selection is controlled only from a toolbar edit to the next change: a controlled one makes the caret jump during fast typing.
    const [forcedSelection, setForcedSelection] = useState(undefined);

    function applyEdit({text, selection}) {
        inputRef.current.focus();
        selectionRef.current = selection;
        setForcedSelection(selection);
        onChangeText(text);
    }

    function handleChangeText(text) {
        setForcedSelection(undefined);
        onChangeText(text);
    }

    function handleSelectionChange({nativeEvent}) {
        selectionRef.current = nativeEvent.selection;
        setForcedSelection(undefined);
    }

    return (
        <TextField
            ref={inputRef}
            multiline
            label={t('ability.text')}
            placeholder={t('ability.textPlaceholder')}
            toolbar={
                <SymbolToolbar
                    onSymbolPress={(symbolName) => applyEdit(insertSymbol(value, selectionRef.current, symbolName))}
                    onBoldPress={() => applyEdit(toggleBold(value, selectionRef.current))}
                />
            }
            value={value}
            selection={forcedSelection}
            onChangeText={handleChangeText}
            onSelectionChange={handleSelectionChange}
            inputStyle={styles.input}
            {...textFieldProps}
        />
    );
}

const useStyles = createStylesHook(({isLargeText}) => ({
    // Longer text scrolls inside the input, which keeps the toolbar on the screen.
    input: {minHeight: isLargeText ? 198 : 112, maxHeight: 198},
}));
