import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputBox} from './InputBox';

/** `placeholder` is also the field's label. `trailing` holds further controls after the clear button. */
export function SearchField({value, onChangeText, placeholder, trailing, ...inputProps}) {
    const {t} = useTranslation();

    return (
        <InputBox
            role="searchbox"
            aria-label={placeholder}
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            inputStyle={styles.input}
            leading={
                <View style={styles.icon}>
                    <Icon icon={Search} color={value ? 'text' : 'textSecondary'} />
                </View>
            }
            trailing={
                <>
                    {value !== '' && (
                        <IconButton icon={CircleX} iconSize={18} color="textSecondary" label={t('clearSearch')} onPress={() => onChangeText('')} />
                    )}
                    {trailing}
                </>
            }
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    // The icon lies over the input, so a tap on it focuses the field.
    icon: {position: 'absolute', left: 13, pointerEvents: 'none'},
    input: {paddingLeft: 43, paddingRight: 4},
});
