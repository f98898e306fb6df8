import {TextField} from 'app/components/TextField';
import {useFormTextField} from './useFormTextField';

export function NameField({name, maxLength, label, placeholder}) {
    const textFieldProps = useFormTextField(name, maxLength);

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
