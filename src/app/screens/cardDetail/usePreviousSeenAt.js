import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsScreenFocused} from 'app/providers/ScreenFocusContext';
import {markCardsSeen, selectCardSeenAt, selectIsCardUpdated} from 'app/store/lastSeenSlice';

/** Marks an updated card as seen once it has focus, and returns its `seenAt` from before this visit, so that what is new stays marked until the player leaves. */
export function usePreviousSeenAt(card) {
    const dispatch = useDispatch();
    const isFocused = useIsScreenFocused();
    const isUpdated = useSelector((state) => selectIsCardUpdated(state, card.id));
    const storedSeenAt = useSelector((state) => selectCardSeenAt(state, card.id));
    const [previousSeenAtByCardId, setPreviousSeenAtByCardId] = useState({});

    useEffect(() => {
        if (isFocused && isUpdated) {
            setPreviousSeenAtByCardId((seenAtByCardId) => ({[card.id]: storedSeenAt, ...seenAtByCardId}));
            dispatch(markCardsSeen([card]));
        }
    }, [card, dispatch, isFocused, isUpdated, storedSeenAt]);

    return previousSeenAtByCardId[card.id] ?? storedSeenAt;
}
