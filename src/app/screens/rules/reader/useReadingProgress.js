import debounce from 'lodash/debounce';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useIsScreenFocused} from 'app/providers/ScreenFocusContext';
import {saveReadingPosition} from 'app/store/readingSlice';
import {parseRulesDocument} from 'core/rules/parseRulesDocument';
import {createReadingPosition, getSectionAtBlock} from 'core/rules/readingPosition';
import {findSection} from 'core/rules/sections';

const SAVE_DELAY_MS = 300;

/** Follows the reader's position, which `trackPosition` reports, and saves it while the screen is focused. */
export function useReadingProgress(rulesDocument, initialPosition) {
    const dispatch = useDispatch();
    const isFocused = useIsScreenFocused();
    const parsedDocument = parseRulesDocument(rulesDocument);
    const positionRef = useRef(initialPosition);
    const [headingSlug, setHeadingSlug] = useState(getSectionAtBlock(parsedDocument, initialPosition.blockIndex).headingSlug);

    const scheduleSave = useMemo(() => {
        function savePosition() {
            const position = createReadingPosition(parsedDocument, positionRef.current);
            dispatch(saveReadingPosition({documentId: rulesDocument.id, isChapter: rulesDocument.kind === 'rules', position}));
        }
        return debounce(savePosition, SAVE_DELAY_MS);
    }, [dispatch, parsedDocument, rulesDocument]);

    // Saving on focus makes this the last position again after Back from a link.
    useEffect(() => {
        if (isFocused) {
            scheduleSave();
        }
        return () => scheduleSave.flush();
    }, [isFocused, scheduleSave]);

    const trackPosition = useCallback(
        (position) => {
            positionRef.current = position;
            setHeadingSlug(getSectionAtBlock(parsedDocument, position.blockIndex).headingSlug);
            scheduleSave();
        },
        [parsedDocument, scheduleSave],
    );

    return {
        currentSection: findSection(parsedDocument, headingSlug) ?? parsedDocument.sections[0],
        getCurrentBlockIndex: () => positionRef.current.blockIndex,
        trackPosition,
    };
}
