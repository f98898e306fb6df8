import {StyleSheet} from 'react-native';
import {useOpenGlossaryTerm} from '../glossary/GlossaryContext';
import {Span} from '../Span';

/** An underlined glossary term inside a Text. A tap opens its definition. */
export function GlossaryLink({termId, font = 'semiBold', style, children}) {
    const openGlossaryTerm = useOpenGlossaryTerm();

    return (
        <Span role="link" font={font} color="link" onPress={() => openGlossaryTerm(termId)} style={[styles.link, style]}>
            {children}
        </Span>
    );
}

const styles = StyleSheet.create({
    link: {textDecorationLine: 'underline'},
});
