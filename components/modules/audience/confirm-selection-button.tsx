import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { useServices } from '@/providers/services-provider';

import type { AudienceSelection } from './use-audience-selection';

/** Returns the selection to the caller. Leaving in any other way asks first and returns null. */
export function ConfirmSelectionButton({ selection }: { selection: AudienceSelection }) {
  const { t } = useTranslation(['audience', 'common']);
  const navigation = useNavigation();
  const { audienceSelection } = useServices();
  const { hashes, addedCount, removedCount } = selection;
  const isConfirmedRef = useRef(false);
  const isOnlyAdding = addedCount > 0 && removedCount === 0;

  useUnsavedChangesGuard({
    hasUnsavedChanges: addedCount + removedCount > 0,
    isReleasedRef: isConfirmedRef,
  });
  useEffect(() => () => audienceSelection.send(null), [audienceSelection]);

  function confirmSelection() {
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    navigation.goBack();
    audienceSelection.send([...hashes]);
  }

  return (
    <Button
      label={isOnlyAdding ? t('add', { count: addedCount }) : t('common:actions.done')}
      onPress={confirmSelection}
    />
  );
}
