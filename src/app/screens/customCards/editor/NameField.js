import {TextField} from 'app/components/TextField';
import {normalizeName} from 'core/sync/normalizeName';
import {useFormTextField} from './useFormTextField';

export function NameField({name, maxLength, label, placeholder}) {
    const textFieldProps = useFormTextField(name, maxLength, normalizeName);

    return (
        <TextField
            label={label}
            placeholder={placeholder}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            {...textFieldProps}
        />
    );
}
