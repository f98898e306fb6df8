import {Span} from 'app/components/Span';
import {createStylesHook} from 'app/theme/createStylesHook';
import {findNameRanges, splitByRanges} from 'core/search/matchRanges';

/** Goes inside a Text. It marks `ranges`, which default to the matches of `queryText`. */
export function HighlightedText({text, queryText = '', ranges = findNameRanges(text, queryText)}) {
    const styles = useStyles();

    return splitByRanges(text, ranges).map((segment) =>
        segment.isMatch ? (
            <Span key={segment.start} color="text" style={styles.match}>
                {segment.text}
            </Span>
        ) : (
            segment.text
        ),
    );
}

const useStyles = createStylesHook(({colors}) => ({
    match: {backgroundColor: colors.highlight},
}));
