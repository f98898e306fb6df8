import {createContext, useContext} from 'react';

export const ScreenFocusContext = createContext(true);

/** Returns false while the screen is mounted but covered by another one. */
export function useIsScreenFocused() {
    return useContext(ScreenFocusContext);
}
