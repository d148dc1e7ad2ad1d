import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';

import { useConfirmDiscard } from './use-confirm';

/**
 * Asks before the screen is closed while `hasUnsavedChanges` is true. Setting `isReleasedRef` turns
 * the guard off at once, without waiting for a render.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  isReleasedRef?: RefObject<boolean>,
): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isReleasedRef?.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => {
      // A save that finished during the question has closed the screen already.
      if (isConfirmed && !isReleasedRef?.current) navigation.dispatch(data.action);
    });
  });
}
