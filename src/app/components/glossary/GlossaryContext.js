import {createContext, useContext} from 'react';

export const GlossaryContext = createContext(null);

/** @returns {(termId: string) => void} */
export function useOpenGlossaryTerm() {
    return useContext(GlossaryContext);
}
