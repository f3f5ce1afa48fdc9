import { useRef, useState } from 'react';
import { MAX_LATEST_OFFSET } from '../../utilities/support/supportMessages';

/** The scroll position of the inverted message list, whose offset 0 shows the latest message. */
export function useThreadScroll() {
    const listRef = useRef(null);
    const [isAtLatest, setIsAtLatest] = useState(true);

    return {
        listRef,
        isAtLatest,
        handleScroll: ({ nativeEvent }) => setIsAtLatest(nativeEvent.contentOffset.y <= MAX_LATEST_OFFSET),
        scrollToLatest() {
            // Not animated, so that the list is already at its end when a sent message is added.
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
            setIsAtLatest(true);
        },
    };
}
