import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { GuardControls } from '@/components/common/form';
import { createEventQueryOptions, useSaveEventMutation } from '@/hooks/use-events';
import { useRequireVerification } from '@/hooks/use-verification';
import { useServices } from '@/providers/services-provider';
import { rebaseLists } from '@/schema/event-form-values';
import { hasErrorCode } from '@/services/api-error';
import type { Event, EventInput } from '@/types/generated';
import type { SaveResult } from '@/types/navigation/events';
import { playSuccessHaptic } from '@/utils/haptics';

import { useEditConfirmations } from './use-edit-confirmations';

/**
 * Returns the `onSubmit` of an event form. It prompts for verification if needed, creates an event
 * or updates `editedEvent`, resolves a version conflict with the user, and opens Event detail.
 */
export function useSubmitEvent(
  id: string,
  editedEvent?: Event,
): (input: EventInput, guard: GuardControls) => Promise<void> {
  const services = useServices();
  const navigation = useNavigation();
  const { confirmEdit, confirmOverwrite } = useEditConfirmations();
  const requireVerification = useRequireVerification();
  const saveMutation = useSaveEventMutation();
  // The version must stay the one that the form's values came from, also after a refetch.
  const [initialEvent] = useState(editedEvent);

  function openEventDetail(guard: GuardControls, saveResult?: SaveResult) {
    guard.releaseGuard();
    const params = { eventId: id, saveResult };
    if (initialEvent) return navigation.dispatch(StackActions.popTo('EventDetail', params));
    // Going back from a new event leads to the list that has it.
    navigation.navigate('Main', { screen: 'Home', params: { screen: 'mine' } }, { pop: true });
    navigation.navigate('EventDetail', params);
  }

  async function resolveConflict(input: EventInput, guard: GuardControls): Promise<void> {
    const latestEvent = await services.queryClient.fetchQuery(
      createEventQueryOptions(services, id),
    );
    const rebasedInput = initialEvent ? rebaseLists(input, initialEvent, latestEvent) : input;
    if (await confirmOverwrite(latestEvent, rebasedInput, () => openEventDetail(guard))) {
      await saveEvent(rebasedInput, latestEvent.version, guard);
    }
  }

  async function saveEvent(
    input: EventInput,
    version: number | undefined,
    guard: GuardControls,
  ): Promise<void> {
    try {
      const savedEvent = await saveMutation.mutateAsync({ id, input, version });
      playSuccessHaptic();
      openEventDetail(guard, { reach: savedEvent.reach, version: savedEvent.version });
    } catch (error) {
      if (hasErrorCode(error, 'verification_required') && !requireVerification()) return;
      if (!hasErrorCode(error, 'version_conflict')) throw error;
      await resolveConflict(input, guard);
    }
  }

  return async (input, guard) => {
    if (!initialEvent || (await confirmEdit(initialEvent, input))) {
      await saveEvent(input, initialEvent?.version, guard);
    }
  };
}
