import {useIsFocused} from '@react-navigation/native';
import {GlossaryProvider} from 'app/components/glossary/GlossaryProvider';
import {ScreenFocusContext} from 'app/providers/ScreenFocusContext';
import {DoubleTapBlocker} from './DoubleTapBlocker';
import {useLinks} from './useLinks';

/** Wraps every stack screen in the contexts that depend on its position in the navigator. */
export function ScreenLayout({children}) {
    const links = useLinks();

    return (
        <ScreenFocusContext value={useIsFocused()}>
            <GlossaryProvider onOpenRule={links.openRule} onOpenMentions={links.openTermMentions}>
                {children}
            </GlossaryProvider>
            <DoubleTapBlocker />
        </ScreenFocusContext>
    );
}
