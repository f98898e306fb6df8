import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with a role and a visible pressed state. `pressedStyle` and `disabledStyle` replace the default dimming. */
export function Touchable({role = 'button', isDisabled = false, style, pressedStyle = styles.pressed, disabledStyle = styles.disabled, ...pressableProps}) {
    return (
        <Pressable role={role} disabled={isDisabled} style={({pressed}) => [style, pressed && pressedStyle, isDisabled && disabledStyle]} {...pressableProps} />
    );
}

const styles = StyleSheet.create({
    pressed: {opacity: 0.6},
    disabled: {opacity: 0.4},
});
