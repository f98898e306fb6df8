import {useEffect, useRef, useState} from 'react';
import {Backdrop} from './Backdrop';
import {Overlay} from './Overlay';
import {SHEET_ANIMATION_DURATION_MS, SheetPanel} from './SheetPanel';

/**
 * A bottom sheet as tall as its content, which scrolls when it does not fit. `onClose` must set `isOpen` to false.
 * `headerAction` stands beside the title and `footer` stays below the content. A sheet without a `title` needs a `label`.
 * `scrollRef` receives the content's scroll view, which cannot scroll before `onOpened` is called.
 */
export function Sheet({isOpen, onClose, title, label = title, headerAction, footer, scrollRef, onOpened, children}) {
    const isMounted = useDelayedUnmount(isOpen);
    // Each opening mounts a new panel, because one that is still sliding out would finish by closing the reopened sheet.
    const openingCount = useOpeningCount(isOpen);
    const content = useLastOpenValue({title, headerAction, footer, children}, isOpen);

    if (!isMounted) {
        return null;
    }
    return (
        <Overlay label={label} isActive={isOpen} onClose={onClose}>
            <Backdrop isVisible={isOpen} onPress={onClose} />
            <SheetPanel key={openingCount} isOpen={isOpen} onClose={onClose} onOpened={onOpened} scrollRef={scrollRef} {...content} />
        </Overlay>
    );
}

function useOpeningCount(isOpen) {
    const [previous, setPrevious] = useState({isOpen, openingCount: 0});

    if (isOpen !== previous.isOpen) {
        setPrevious({isOpen, openingCount: previous.openingCount + (isOpen ? 1 : 0)});
    }
    return previous.openingCount;
}

function useDelayedUnmount(isOpen) {
    const [wasOpen, setWasOpen] = useState(isOpen);

    useEffect(() => {
        if (isOpen === wasOpen) {
            return undefined;
        }
        if (isOpen) {
            setWasOpen(true);
            return undefined;
        }
        const timeoutId = setTimeout(() => setWasOpen(false), SHEET_ANIMATION_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [isOpen, wasOpen]);

    return isOpen || wasOpen;
}

/** The owner usually clears the sheet's data as it closes, and the sheet must still show that data while it slides out. */
function useLastOpenValue(value, isOpen) {
    const lastOpenValueRef = useRef(value);

    useEffect(() => {
        if (isOpen) {
            lastOpenValueRef.current = value;
        }
    });

    return isOpen ? value : lastOpenValueRef.current;
}
