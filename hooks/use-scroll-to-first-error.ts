import { FormikContext, type FormikContextType } from 'formik';
import { type RefObject, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { ScrolledSubmitCountContext, ScrollToViewContext } from '@/providers/form-scroll-context';

/**
 * Returns the ref for an error message. After a failed submission the screen scrolls to the first
 * such message: effects run in tree order, so that one records the `submitCount` before the others.
 */
export function useScrollToFirstError(): RefObject<View | null> {
  const errorRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const scrolledSubmitCountRef = use(ScrolledSubmitCountContext);
  const form = use(FormikContext) as FormikContextType<unknown> | undefined;
  const submitCount = form && !form.isSubmitting ? form.submitCount : 0;

  useEffect(() => {
    if (!errorRef.current || !scrolledSubmitCountRef || submitCount === 0) return;
    if (scrolledSubmitCountRef.current !== submitCount) {
      scrolledSubmitCountRef.current = submitCount;
      scrollToView?.(errorRef.current);
    }
  }, [scrollToView, scrolledSubmitCountRef, submitCount]);

  return errorRef;
}
