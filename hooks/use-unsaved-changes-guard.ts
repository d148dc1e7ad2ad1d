import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';

import { useConfirmDiscard } from './use-confirm';

interface GuardOptions {
  hasUnsavedChanges: boolean;
  /** A request in progress cannot be discarded, so the screen stays open until it ends. */
  isSaving?: boolean;
  /** Setting it turns the guard off at once, without waiting for a render. */
  isReleasedRef?: RefObject<boolean>;
}

/** Asks before the screen is closed while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard({
  hasUnsavedChanges,
  isSaving = false,
  isReleasedRef,
}: GuardOptions): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedChanges || isSaving, ({ data }) => {
    if (isReleasedRef?.current) return navigation.dispatch(data.action);
    if (isSaving) return;
    void confirmDiscard().then((isConfirmed) => {
      // A save that finished during the question has closed the screen already.
      if (isConfirmed && !isReleasedRef?.current) navigation.dispatch(data.action);
    });
  });
}
