import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';

/** The width of a row that its art, its threat badge and the margins take. */
const ROW_CHROME_WIDTH = 170;
/** The width, at the default text size, of an ability name and a snippet up to the end of its match. */
const SNIPPET_WIDTH = 400;

/** Returns the number of lines in which a result row's snippet reaches its match. */
export function useSnippetLineCount() {
    const {textScale} = useTheme();
    const lineWidth = useContentWidth() - ROW_CHROME_WIDTH;
    return Math.max(2, Math.ceil((SNIPPET_WIDTH * textScale) / lineWidth));
}
