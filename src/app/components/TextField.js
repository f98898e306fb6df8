import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {InputBox} from './InputBox';
import {Section} from './Section';
import {Text} from './Text';

/** A labelled input with its error below it. `detail` and `action` are those of its SectionHeader, and `toolbar` stands above the input. */
export function TextField({label, detail, action, toolbar, error, ...inputProps}) {
    // On a phone, `role="alert"` announces nothing.
    useEffect(() => {
        if (error) {
            AccessibilityInfo.announceForAccessibility(error);
        }
    }, [error]);

    return (
        <Section title={label} detail={detail} action={action}>
            {toolbar}
            <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
            {Boolean(error) && (
                <Text role="alert" variant="captionStrong" color="error" style={styles.error}>
                    {error}
                </Text>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    error: {marginTop: 6},
});
