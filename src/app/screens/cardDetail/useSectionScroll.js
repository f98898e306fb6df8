import {useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {STACK_HEADER_HEIGHT} from 'app/components/StackHeader';

const SECTION_MARGIN = 8;

/** Scrolls a HeroScrollView to one of its direct children: on request, and on that child's first layout if `isInitialSection`. */
export function useSectionScroll(isInitialSection) {
    const scrollViewRef = useRef(null);
    const sectionOffsetRef = useRef(null);
    const barHeight = useSafeAreaInsets().top + STACK_HEADER_HEIGHT;
    const isMotionReduced = useReducedMotion();

    function scrollToSection({isAnimated = !isMotionReduced} = {}) {
        scrollViewRef.current?.scrollTo({y: sectionOffsetRef.current - barHeight - SECTION_MARGIN, animated: isAnimated});
    }

    function handleSectionLayout({nativeEvent}) {
        const isFirstLayout = sectionOffsetRef.current === null;
        sectionOffsetRef.current = nativeEvent.layout.y;
        if (isFirstLayout && isInitialSection) {
            scrollToSection({isAnimated: false});
        }
    }

    return {scrollViewRef, scrollToSection, handleSectionLayout};
}
