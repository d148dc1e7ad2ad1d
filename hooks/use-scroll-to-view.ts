import { useCallback, useRef } from 'react';
import type { View } from 'react-native';

/** Leaves room for a field and its label above an error message. */
const TOP_MARGIN = 160;

interface Scrollable {
  scrollTo: (offset: { y: number }) => void;
}

/** `scrollRef` belongs on a scroll view, and `contentRef` on the view that holds its content. */
export function useScrollToView<ScrollHandle extends Scrollable>() {
  const scrollRef = useRef<ScrollHandle>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: Pick<View, 'measureLayout'>) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
      );
    }
  }, []);

  return { scrollRef, contentRef, scrollToView };
}
