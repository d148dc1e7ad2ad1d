import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { useScrollToView } from '@/hooks/use-scroll-to-view';
import { ScrollToViewContext } from '@/providers/form-scroll-context';

/** Scrolls a sheet's content, also to the focused field and to the first error of a form. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const { scrollRef, contentRef, scrollToView } = useScrollToView<BottomSheetScrollViewMethods>();

  // The keyboard shortens a tall sheet, which can leave the focused field below its lower edge.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) scrollToView(input);
    });
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </BottomSheetScrollView>
  );
}
