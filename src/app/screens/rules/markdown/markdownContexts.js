import {createContext} from 'react';

/** `{rulesDocument, parsedDocument, chapterNumber, currentMatchRef, linkSectionTerms, resolveLink, onOpenLink}`. A keystroke never changes it. */
export const DocumentContext = createContext(null);

/** `{section, matches, currentMatch, blockRef}`. Both kinds of match are those inside the block. */
export const BlockContext = createContext(null);
