import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextField} from 'app/components/TextField';
import {insertSymbol, toggleBold} from 'core/customCard/editCardText';
import {MAX_ABILITY_TEXT_LENGTH} from 'server/domain/limits';
import {SymbolToolbar} from './SymbolToolbar';
import {useFormTextField} from './useFormTextField';

/** The toolbar stands above the input, where the keyboard cannot cover it. */
export function AbilityTextField({name}) {
    const {t} = useTranslation('customCards');
    const {ref: inputRef, value, onChangeText, ...textFieldProps} = useFormTextField(name, MAX_ABILITY_TEXT_LENGTH);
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

const styles = StyleSheet.create({
    input: {minHeight: 112, maxHeight: 180},
});
