import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from 'app/theme/tokens';
import {splitIntoParagraphs} from 'core/cardText/paragraphs';
import {Text} from '../Text';
import {TokenSpan} from './TokenSpan';

/** Lays out card text tokens as paragraphs and list items. */
export function TokenText({tokens, variant = 'body'}) {
    const {t} = useTranslation('cards');
    const paragraphs = splitIntoParagraphs(tokens);

    if (paragraphs.length === 0) {
        return null;
    }
    return (
        <View style={variant === 'reader' ? styles.readerParagraphs : styles.paragraphs}>
            {paragraphs.map((paragraph, paragraphIndex) => (
                <View key={paragraphIndex} style={styles.paragraph}>
                    {paragraph.isListItem && (
                        <Text aria-hidden variant={variant} color="textSecondary">
                            •
                        </Text>
                    )}
                    <Text variant={variant} aria-label={getSpokenText(paragraph.tokens, t)} style={styles.text}>
                        {paragraph.tokens.map((token, tokenIndex) => (
                            <TokenSpan key={tokenIndex} token={token} variant={variant} />
                        ))}
                    </Text>
                </View>
            ))}
        </View>
    );
}

function isEdit({change}) {
    return change === 'added' || change === 'removed';
}

/** Returns the words that stand for a paragraph's symbols and edits, or undefined if its text says it all. */
function getSpokenText(tokens, t) {
    if (!tokens.some((token) => token.type === 'symbol' || isEdit(token))) {
        return undefined;
    }

    return tokens
        .map((token) => (isEdit(token) ? t(`errata.${token.change}`, {text: token.text.trim()}) : token.text))
        .join(' ')
        .replace(/\s+/g, ' ')
        .replace(/ (?=[.,:;)])/g, '')
        .trim();
}

const styles = StyleSheet.create({
    paragraphs: {gap: 6},
    readerParagraphs: {gap: GAP},
    paragraph: {flexDirection: 'row', gap: 8},
    text: {flex: 1, minWidth: 0},
});
